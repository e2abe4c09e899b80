import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useDisplay } from '@/components/theme/DisplayProvider';
import { AppText } from '@/components/ui/AppText';
import { SPACING } from '@/constants/layout';
import type { ItemKey, ItemRatings } from '@/lib/monitor/items';
import { getRatingLabel, ITEM_LABELS } from '@/lib/monitor/labels';

import { RatingCell } from './RatingCell';

type Props = { itemKeys: readonly ItemKey[]; ratings: ItemRatings };

export function RatingReadout({ itemKeys, ratings }: Props): ReactNode {
  const { isLargeText } = useDisplay();

  return itemKeys.map((itemKey) => (
    <View key={itemKey} accessible style={styles.row}>
      <AppText style={isLargeText ? styles.fullWidthLabel : styles.label}>
        {ITEM_LABELS[itemKey]}
      </AppText>
      <AppText variant="secondary" color="textSecondary">
        {getRatingLabel(itemKey, ratings[itemKey])}
      </AppText>
      <RatingCell rating={ratings[itemKey]} style={styles.cell} />
    </View>
  ));
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.md },
  label: { flex: 1 },
  fullWidthLabel: { width: '100%' },
  cell: { minWidth: 30, paddingHorizontal: SPACING.sm },
});
