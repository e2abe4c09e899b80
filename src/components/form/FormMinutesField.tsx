import type { ReactNode } from 'react';
import { useController, type Control, type FieldValues, type Path } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/layout';

import { AppTextInput } from './AppTextInput';
import { FieldError } from './FieldError';
import { MinutesStepper } from './MinutesStepper';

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
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control, name });

  return (
    <View style={styles.field}>
      <MinutesStepper
        minutes={Math.round(Number(value)) || 0}
        range={{ min: 1, max: maxMinutes, step: 1 }}
        decrementLabel="One minute less"
        incrementLabel="One minute more"
        onChange={onChange}
      >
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
      </MinutesStepper>
      <FieldError message={error?.message} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.sm },
  input: { flex: 1, minWidth: 0, paddingVertical: SPACING.sm, textAlign: 'center' },
});
