import { useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { useDisplay } from '@/components/theme/DisplayProvider';
import { RADII, SPACING, TARGET_SIZE } from '@/constants/layout';
import { TEXT_VARIANTS, type TextVariant } from '@/constants/typography';
import { getTextMetrics } from '@/lib/textMetrics';

type Props = Omit<TextInputProps, 'onFocus' | 'onBlur'> & {
  label: string;
  variant?: TextVariant;
  hasError?: boolean;
  ref?: Ref<TextInput>;
};

export function AppTextInput({
  label,
  variant = 'body',
  hasError,
  style,
  ...inputProps
}: Props): ReactNode {
  const { colors, fontScale, isDark } = useDisplay();
  const [isFocused, setIsFocused] = useState(false);
  const { fontFamily, fontSize } = TEXT_VARIANTS[variant];
  const emphasisColor = hasError ? colors.error : colors.primary;

  return (
    <TextInput
      aria-label={label}
      placeholderTextColor={colors.textSecondary}
      cursorColor={colors.primary}
      keyboardAppearance={isDark ? 'dark' : 'light'}
      onFocus={() => setIsFocused(true)}
      onBlur={() => setIsFocused(false)}
      {...inputProps}
      style={[
        styles.input,
        {
          fontFamily,
          fontSize: getTextMetrics(fontSize, fontScale).fontSize,
          color: colors.textPrimary,
          backgroundColor: colors.surface,
          borderColor: colors.controlOutline,
        },
        (isFocused || hasError) && [
          styles.emphasized,
          { borderColor: emphasisColor, outlineColor: emphasisColor },
        ],
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    minHeight: TARGET_SIZE.large,
    padding: SPACING.md + 2,
    borderWidth: 1,
    borderRadius: RADII.field,
  },
  emphasized: { outlineWidth: 1, outlineStyle: 'solid' },
});
