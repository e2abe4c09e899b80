import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { useDisplay } from '@/components/theme/DisplayProvider';
import { AppText } from '@/components/ui/AppText';
import { SPACING } from '@/constants/layout';
import type { Rating } from '@/lib/monitor/items';

type Props = { rating: Rating | null; style?: StyleProp<ViewStyle> };

/** A read-only rating. Null is a dashed, empty cell, so it cannot be mistaken for 0. */
export function RatingCell({ rating, style }: Props): ReactNode {
  const { colors } = useDisplay();
  const stateStyle =
    rating === null
      ? [styles.missing, { borderColor: colors.controlOutline }]
      : { backgroundColor: colors[`rating${rating}`], borderColor: colors.divider };

  return (
    <View style={[styles.cell, stateStyle, style]}>
      <AppText variant="secondaryBold" color={rating === null ? 'textSecondary' : 'textPrimary'}>
        {rating ?? '–'}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  cell: { alignItems: 'center', paddingVertical: 3, borderWidth: 1, borderRadius: SPACING.sm },
  missing: { borderStyle: 'dashed' },
});
