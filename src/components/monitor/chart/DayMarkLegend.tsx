import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/layout';
import type { MonitorDay } from '@/lib/monitor/period';

import { LegendRow } from './LegendRow';

type Props = { days: MonitorDay[] };

export function DayMarkLegend({ days }: Props): ReactNode {
  return (
    <View style={styles.legend}>
      <LegendRow symbol="missing" label="Not recorded" />
      {days.some((day) => day.isTreatmentDay) && (
        <LegendRow symbol="treatment" label="Treatment day" />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.md },
});
