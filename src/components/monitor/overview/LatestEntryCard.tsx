import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { openRecord } from '@/components/history/openRecord';
import { AppText } from '@/components/ui/AppText';
import { CardListRow } from '@/components/ui/CardListRow';
import { LinkRow } from '@/components/ui/LinkRow';
import { SurfaceCard } from '@/components/ui/SurfaceCard';
import { SPACING } from '@/constants/layout';
import { formatLongDate } from '@/lib/dates/dateFormat';
import { listRatedItemKeys } from '@/lib/monitor/items';
import { formatCount } from '@/lib/text';
import { useCurrentDate } from '@/store/hooks';

import { RatingReadout } from '../RatingReadout';
import { useLatestEntry } from '../useLatestEntry';

const PREVIEW_ITEM_COUNT = 3;

export function LatestEntryCard(): ReactNode {
  const today = useCurrentDate();
  const entry = useLatestEntry();

  if (!entry) {
    return (
      <SurfaceCard isFullBleed>
        <CardListRow
          title="No entries yet"
          subtitle="Log a day whenever you like. One rating or a note is enough."
          badge={{ icon: 'clipboard-outline', tone: 'monitor' }}
        />
      </SurfaceCard>
    );
  }

  const ratedItemKeys = listRatedItemKeys(entry.ratings);
  const remainingCount = ratedItemKeys.length - PREVIEW_ITEM_COUNT;
  return (
    <SurfaceCard isFullBleed>
      <LinkRow
        title="Latest entry"
        subtitle={formatLongDate(entry.date, today)}
        onPress={() => openRecord({ type: 'monitorEntry', record: entry })}
      />
      <View style={styles.ratings}>
        <RatingReadout
          itemKeys={ratedItemKeys.slice(0, PREVIEW_ITEM_COUNT)}
          ratings={entry.ratings}
        />
        {remainingCount > 0 && (
          <AppText
            variant="secondary"
            color="textSecondary"
          >{`And ${formatCount(remainingCount, 'more rating')}`}</AppText>
        )}
        {ratedItemKeys.length === 0 && <AppText>{entry.notes}</AppText>}
      </View>
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  ratings: { gap: SPACING.xs + 2, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
});
