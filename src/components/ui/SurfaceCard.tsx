import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { useDisplay } from '@/components/theme/DisplayProvider';
import type { ColorName } from '@/constants/colors';
import { RADII, SPACING } from '@/constants/layout';

type Props = ViewProps & {
  background?: ColorName;
  /** Removes the padding and gap, for artwork and rows that reach the border. */
  isFullBleed?: boolean;
};

export function SurfaceCard({
  background = 'surface',
  isFullBleed,
  style,
  ...viewProps
}: Props): ReactNode {
  const { colors, isLargeText } = useDisplay();

  return (
    <View
      {...viewProps}
      style={[
        styles.card,
        !isFullBleed && [styles.padded, isLargeText && styles.narrowPadding],
        { backgroundColor: colors[background], borderColor: colors.outline },
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  card: { borderWidth: 1, borderRadius: RADII.card, overflow: 'hidden' },
  padded: { padding: SPACING.lg, gap: SPACING.md },
  narrowPadding: { paddingHorizontal: SPACING.md },
});
