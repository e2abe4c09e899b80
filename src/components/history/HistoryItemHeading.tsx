import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useDisplay } from '@/components/theme/DisplayProvider';
import { AppIcon } from '@/components/ui/AppIcon';
import { AppText } from '@/components/ui/AppText';
import { SurfaceCard } from '@/components/ui/SurfaceCard';
import { RADII } from '@/constants/layout';
import { formatLongDate } from '@/lib/dates/dateFormat';
import type { HistoryItem } from '@/lib/history/historyItems';
import { useCurrentDate } from '@/store/hooks';

import { useHistoryRowContent } from './useHistoryRowContent';

type Props = { item: HistoryItem };

export function HistoryItemHeading({ item }: Props): ReactNode {
  const { colors } = useDisplay();
  const today = useCurrentDate();
  const { title, badge } = useHistoryRowContent(item);

  return (
    <SurfaceCard background={badge.tone ? `${badge.tone}Container` : 'surfaceVariant'}>
      <View style={[styles.halo, { backgroundColor: colors.surface }]}>
        <AppIcon name={badge.icon} size={36} color={badge.tone ?? 'textSecondary'} />
      </View>
      <View>
        <AppText variant="title" role="heading" isCentered>
          {title}
        </AppText>
        <AppText color="textSecondary" isCentered>
          {formatLongDate(item.record.date, today)}
        </AppText>
      </View>
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  halo: {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    width: 72,
    height: 72,
    borderRadius: RADII.round,
  },
});
