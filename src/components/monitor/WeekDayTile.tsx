import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useDisplay } from '@/components/theme/DisplayProvider';
import { AppText } from '@/components/ui/AppText';
import type { ColorName } from '@/constants/colors';
import { RADII, SPACING } from '@/constants/layout';
import { formatDayOfMonth, formatWeekdayInitials } from '@/lib/dates/dateFormat';
import type { MonitorDay } from '@/lib/monitor/period';

import { TreatmentMarker } from './TreatmentMarker';

type Props = { day: MonitorDay; isSelected: boolean };

type TileColors = Record<'content' | 'background' | 'border', ColorName>;

function getTileColors({ day, isSelected }: Props): TileColors {
  if (isSelected) {
    return { content: 'onPrimary', background: 'primary', border: 'primary' };
  }
  if (day.entry) {
    return { content: 'monitor', background: 'monitorContainer', border: 'monitor' };
  }
  return { content: 'textSecondary', background: 'surface', border: 'controlOutline' };
}

export function WeekDayTile({ day, isSelected }: Props): ReactNode {
  const { colors } = useDisplay();
  const { content, background, border } = getTileColors({ day, isSelected });

  return (
    <View
      style={[
        styles.tile,
        !day.entry && !isSelected && styles.missing,
        { backgroundColor: colors[background], borderColor: colors[border] },
      ]}
    >
      <AppText variant="caption" color={content}>
        {formatWeekdayInitials(day.date)}
      </AppText>
      <AppText variant="bodyBold" color={content}>
        {formatDayOfMonth(day.date)}
      </AppText>
      <View style={styles.markers}>
        {day.entry && <View style={[styles.entryDot, { backgroundColor: colors[content] }]} />}
        {day.isTreatmentDay && <TreatmentMarker color={isSelected ? content : 'textPrimary'} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    margin: 2.5,
    paddingVertical: SPACING.xs + 1,
    borderWidth: 1,
    borderRadius: RADII.field,
  },
  missing: { borderStyle: 'dashed' },
  markers: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs + 1, height: SPACING.sm },
  entryDot: { width: 6, height: 6, borderRadius: RADII.round },
});
