import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useDisplay } from '@/components/theme/DisplayProvider';
import { AppText } from '@/components/ui/AppText';
import { SelectionControl } from '@/components/ui/SelectionControl';
import { RADII, SPACING, TARGET_SIZE } from '@/constants/layout';
import type { ItemKey, Rating } from '@/lib/monitor/items';
import { getRatingLabel, ITEM_LABELS } from '@/lib/monitor/labels';

type Props = {
  itemKey: ItemKey;
  rating: Rating;
  isChecked: boolean;
  onChange: (rating: Rating | null) => void;
};

/** A second tap clears the rating. At large text sizes the tile is a labelled row. */
export const RatingTile = memo(function RatingTile({
  itemKey,
  rating,
  isChecked,
  onChange,
}: Props): ReactNode {
  const { colors, isLargeText } = useDisplay();
  const ratingLabel = getRatingLabel(itemKey, rating);
  const textColor = isChecked ? 'onSelectedRating' : 'textPrimary';

  return (
    <SelectionControl
      role="radio"
      label={`${ITEM_LABELS[itemKey]}, ${rating}, ${ratingLabel}`}
      isChecked={isChecked}
      onPress={() => onChange(isChecked ? null : rating)}
      style={[
        styles.tile,
        isLargeText ? styles.listTile : styles.rowTile,
        { backgroundColor: colors[`rating${rating}`] },
        isChecked && [
          styles.checked,
          { backgroundColor: colors.selectedRating, outlineColor: colors.selectedRating },
        ],
      ]}
    >
      <AppText variant="heading" color={textColor}>
        {rating}
      </AppText>
      {isLargeText && (
        <AppText variant="secondary" color={textColor}>
          {ratingLabel}
        </AppText>
      )}
    </SelectionControl>
  );
});

const styles = StyleSheet.create({
  tile: { alignItems: 'center', minHeight: TARGET_SIZE.large, borderRadius: RADII.field },
  rowTile: { flex: 1, justifyContent: 'center', minWidth: TARGET_SIZE.regular },
  listTile: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    columnGap: SPACING.md,
    padding: SPACING.sm,
  },
  checked: { outlineWidth: 2, outlineOffset: 2, outlineStyle: 'solid' },
});
