import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { useDisplay } from '@/components/theme/DisplayProvider';
import { AppText } from '@/components/ui/AppText';
import { Touchable } from '@/components/ui/Touchable';
import { RADII, SPACING } from '@/constants/layout';
import type { CalendarDate } from '@/lib/dates/calendarDate';
import { formatDayOfMonth, formatLongDate, formatWeekdayInitials } from '@/lib/dates/dateFormat';
import { useCurrentDate } from '@/store/hooks';

import { TreatmentMarker } from './TreatmentMarker';

type Props = {
  date: CalendarDate;
  isRecorded: boolean;
  isTreatmentDay: boolean;
  /** Makes the day a radio button. Undefined makes it a plain button. */
  isChecked: boolean | undefined;
  onPress: (date: CalendarDate) => void;
  style: StyleProp<ViewStyle>;
};

const TILE_COLORS = {
  checked: { content: 'onPrimary', background: 'primary', border: 'primary' },
  recorded: { content: 'monitor', background: 'monitorContainer', border: 'monitor' },
  'not recorded': { content: 'textSecondary', background: 'surface', border: 'controlOutline' },
} as const;

export function WeekDayButton({
  date,
  isRecorded,
  isTreatmentDay,
  isChecked,
  onPress,
  style,
}: Props): ReactNode {
  const { colors } = useDisplay();
  const today = useCurrentDate();
  const status = isRecorded ? 'recorded' : 'not recorded';
  const { content, background, border } = TILE_COLORS[isChecked ? 'checked' : status];

  return (
    <Touchable
      role={isChecked === undefined ? 'button' : 'radio'}
      label={`${formatLongDate(date, today)}, ${status}${isTreatmentDay ? ', treatment day' : ''}`}
      isChecked={isChecked}
      onPress={() => onPress(date)}
      style={style}
    >
      <View
        style={[
          styles.tile,
          !isRecorded && !isChecked && styles.missing,
          { backgroundColor: colors[background], borderColor: colors[border] },
        ]}
      >
        <AppText variant="caption" color={content}>
          {formatWeekdayInitials(date)}
        </AppText>
        <AppText variant="bodyBold" color={content}>
          {formatDayOfMonth(date)}
        </AppText>
        <View style={styles.markers}>
          {isRecorded && <View style={[styles.entryDot, { backgroundColor: colors[content] }]} />}
          {isTreatmentDay && <TreatmentMarker color={isChecked ? content : 'textPrimary'} />}
        </View>
      </View>
    </Touchable>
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
