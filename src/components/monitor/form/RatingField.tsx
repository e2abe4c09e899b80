import { memo, type ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { useScrollOnError } from '@/components/form/useScrollOnError';
import { useDisplay } from '@/components/theme/DisplayProvider';
import { AppText } from '@/components/ui/AppText';
import { SPACING } from '@/constants/layout';
import { RATINGS, type ItemKey } from '@/lib/monitor/items';
import { getRatingLabel, ITEM_LABELS } from '@/lib/monitor/labels';
import type { RatingFormValues } from '@/lib/monitor/schema';

import { RatingTile } from './RatingTile';

type Props = { control: Control<RatingFormValues>; itemKey: ItemKey };

export const RatingField = memo(function RatingField({ control, itemKey }: Props): ReactNode {
  const { isLargeText } = useDisplay();
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control, name: `ratings.${itemKey}` });
  const viewRef = useScrollOnError(ref);
  const valueColor = value === null ? 'textSecondary' : 'selectedRating';

  return (
    <View
      ref={viewRef}
      collapsable={false}
      style={[styles.field, isLargeText && styles.narrowPadding]}
    >
      <View style={styles.spreadRow}>
        <AppText variant="bodyBold">{ITEM_LABELS[itemKey]}</AppText>
        <AppText variant="secondaryBold" color={error ? 'error' : valueColor}>
          {error?.message ?? getRatingLabel(itemKey, value)}
        </AppText>
      </View>
      <View
        role="radiogroup"
        aria-label={ITEM_LABELS[itemKey]}
        style={isLargeText ? styles.tileList : styles.tileRow}
      >
        {RATINGS.map((rating) => (
          <RatingTile
            key={rating}
            itemKey={itemKey}
            rating={rating}
            isChecked={rating === value}
            onChange={onChange}
          />
        ))}
      </View>
      {!isLargeText && (
        <View aria-hidden style={styles.spreadRow}>
          <AppText variant="caption" color="textSecondary">
            {getRatingLabel(itemKey, 0)}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {getRatingLabel(itemKey, 4)}
          </AppText>
        </View>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  field: { gap: SPACING.sm, paddingHorizontal: SPACING.lg - 1, paddingVertical: SPACING.md - 1 },
  narrowPadding: { paddingHorizontal: SPACING.sm - 2 },
  spreadRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
  tileRow: { flexDirection: 'row', gap: SPACING.sm - 2 },
  tileList: { gap: SPACING.sm },
});
