import type { ReactNode } from 'react';
import { useController, type Control, type FieldValues, type Path } from 'react-hook-form';
import { StyleSheet, View, type TextInputProps } from 'react-native';

import { useDisplay } from '@/components/theme/DisplayProvider';
import { AppText } from '@/components/ui/AppText';
import { SPACING } from '@/constants/layout';
import { countCharacters, formatInteger } from '@/lib/text';

import { AppTextInput } from './AppTextInput';
import { FieldError } from './FieldError';

type Props<Values extends FieldValues> = Pick<
  TextInputProps,
  'placeholder' | 'keyboardType' | 'autoCapitalize'
> & {
  control: Control<Values>;
  name: Path<Values>;
  label: string;
  /** Makes the field multi-line with this minimum height. */
  minHeight?: number;
  /** Shows a counter. Longer input is kept and reported, because truncation would lose text. */
  characterLimit?: number;
  hint?: string;
  /** Rendered at the end of the label's row. */
  labelAction?: ReactNode;
};

/** Longer text scrolls inside the field, which keeps the caret above the keyboard. */
const MAX_MULTILINE_HEIGHT = 240;

export function FormTextField<Values extends FieldValues>({
  control,
  name,
  label,
  minHeight,
  characterLimit,
  hint,
  labelAction,
  placeholder,
  ...inputProps
}: Props<Values>): ReactNode {
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control, name });
  const { isLargeText } = useDisplay();
  const characterCount = countCharacters(value);
  const isMultiline = minHeight !== undefined;

  return (
    <View style={styles.field}>
      <View style={styles.row}>
        <AppText variant="bodyBold">{label}</AppText>
        {labelAction}
      </View>
      <AppTextInput
        {...inputProps}
        ref={ref}
        placeholder={isLargeText ? undefined : placeholder}
        label={label}
        value={value}
        onChangeText={onChange}
        hasError={Boolean(error)}
        multiline={isMultiline}
        style={isMultiline && [styles.multiline, { minHeight }]}
      />
      <FieldError message={error?.message} />
      {characterLimit !== undefined && (
        <View style={styles.row}>
          <AppText variant="caption" color="textSecondary">
            {hint}
          </AppText>
          <AppText
            variant="caption"
            color={characterCount > characterLimit ? 'error' : 'textSecondary'}
          >
            {`${formatInteger(characterCount)} / ${formatInteger(characterLimit)}`}
          </AppText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.sm },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  multiline: { maxHeight: MAX_MULTILINE_HEIGHT, textAlignVertical: 'top' },
});
