import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useDisplay } from '@/components/theme/DisplayProvider';
import { AppText } from '@/components/ui/AppText';
import type { ColorTone } from '@/constants/colors';
import { RADII, SPACING } from '@/constants/layout';
import { NOT_ENOUGH_RECORDS } from '@/lib/monitor/descriptions';

type Props = { label: string; value: string; detail?: string; tone: ColorTone };

export function StatisticTile({ label, value, detail, tone }: Props): ReactNode {
  const { colors, isLargeText } = useDisplay();
  const isNumeric = value !== NOT_ENOUGH_RECORDS;

  return (
    <View accessible style={[styles.tile, { backgroundColor: colors.surfaceVariant }]}>
      <AppText variant="caption" color="textSecondary">
        {label}
      </AppText>
      <View style={!isLargeText && styles.valueRow}>
        <AppText
          variant={isNumeric ? 'title' : 'secondaryBold'}
          color={isNumeric ? tone : 'textPrimary'}
        >
          {value}
        </AppText>
        {detail ? (
          <AppText variant="caption" color="textSecondary">
            {detail}
          </AppText>
        ) : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    paddingHorizontal: SPACING.md - 2,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.field,
  },
  valueRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: SPACING.sm,
  },
});
