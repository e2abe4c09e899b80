import type { ReactNode } from 'react';
import { useController, type Control, type FieldValues, type Path } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { RoundIconButton } from '@/components/ui/RoundIconButton';
import { SPACING } from '@/constants/layout';
import { formatCount } from '@/lib/text';
import { useServices } from '@/store/hooks';

import { AppTextInput } from './AppTextInput';
import { FieldError } from './FieldError';

type Props<Values extends FieldValues> = {
  control: Control<Values>;
  name: Path<Values>;
  maxMinutes: number;
};

/** Holds the typed text as it is; the form's schema converts it to a number. */
export function FormMinutesField<Values extends FieldValues>({
  control,
  name,
  maxMinutes,
}: Props<Values>): ReactNode {
  const { accessibility } = useServices();
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control, name });
  const minutes = Math.round(Number(value)) || 0;

  function stepMinutes(step: number): void {
    const nextMinutes = Math.min(maxMinutes, Math.max(1, minutes + step));
    onChange(nextMinutes);
    accessibility.announce(formatCount(nextMinutes, 'minute'));
  }

  return (
    <View style={styles.field}>
      <View style={styles.row}>
        <RoundIconButton
          label="One minute less"
          icon="remove"
          isOutlined
          isDisabled={minutes <= 1}
          onPress={() => stepMinutes(-1)}
        />
        <AppTextInput
          ref={ref}
          label="Minutes"
          variant="heading"
          value={String(value)}
          onChangeText={onChange}
          hasError={Boolean(error)}
          keyboardType="number-pad"
          returnKeyType="done"
          selectTextOnFocus
          style={styles.input}
        />
        <RoundIconButton
          label="One minute more"
          icon="add"
          isOutlined
          isDisabled={minutes >= maxMinutes}
          onPress={() => stepMinutes(1)}
        />
      </View>
      <FieldError message={error?.message} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  input: { flex: 1, minWidth: 0, paddingVertical: SPACING.sm, textAlign: 'center' },
});
