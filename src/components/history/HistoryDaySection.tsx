import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { JoinedRows } from '@/components/ui/JoinedRows';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { SPACING } from '@/constants/layout';
import { formatLongDate } from '@/lib/dates/dateFormat';
import { sortDayItems, type HistoryDay, type HistoryItem } from '@/lib/history/historyItems';
import { useCurrentDate } from '@/store/hooks';

import { HistoryRow } from './HistoryRow';

type Props = { day: HistoryDay; onRequestDelete: (item: HistoryItem) => void };

export const HistoryDaySection = memo(function HistoryDaySection({
  day,
  onRequestDelete,
}: Props): ReactNode {
  const today = useCurrentDate();

  return (
    <View style={styles.section}>
      <SectionHeading>
        {day.date === today ? 'Today' : formatLongDate(day.date, today)}
      </SectionHeading>
      <JoinedRows>
        {sortDayItems(day.items).map((item) => (
          <HistoryRow
            key={`${item.type}/${item.record.id}`}
            {...item}
            onRequestDelete={onRequestDelete}
          />
        ))}
      </JoinedRows>
    </View>
  );
});

const styles = StyleSheet.create({
  section: { gap: SPACING.sm, paddingTop: SPACING.xs, paddingBottom: SPACING.sm },
});
