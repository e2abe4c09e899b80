import type { ReactNode } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import { useDisplay } from '@/components/theme/DisplayProvider';
import type { ColorName } from '@/constants/colors';
import { TEXT_VARIANTS, type TextVariant } from '@/constants/typography';
import { getTextMetrics } from '@/lib/textMetrics';

type Props = TextProps & {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
  /** Only the header and the tab bar may limit the system font scale. */
  maxScale?: number;
};

export function AppText({
  variant = 'body',
  color = 'textPrimary',
  isCentered,
  maxScale,
  style,
  ...textProps
}: Props): ReactNode {
  const { colors, fontScale } = useDisplay();
  const { fontFamily, fontSize } = TEXT_VARIANTS[variant];

  return (
    <Text
      {...textProps}
      style={[
        styles.text,
        { fontFamily, color: colors[color], ...getTextMetrics(fontSize, fontScale, maxScale) },
        isCentered && styles.centered,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1, maxWidth: '100%', includeFontPadding: false },
  centered: { textAlign: 'center' },
});
