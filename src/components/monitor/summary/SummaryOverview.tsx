import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '@/components/hooks/useAnnouncement';
import { useDisplay } from '@/components/theme/DisplayProvider';
import { AppText } from '@/components/ui/AppText';
import { ContentRow } from '@/components/ui/ContentRow';
import { RADII, SPACING } from '@/constants/layout';
import { SCALE_STATEMENT, type AppointmentSummary } from '@/lib/monitor/summary';

import { DayMarkLegend } from '../chart/DayMarkLegend';

type Props = { summary: AppointmentSummary };

export function SummaryOverview({
  summary: { rangeText, recordedDaysText, facts, period },
}: Props): ReactNode {
  const { colors } = useDisplay();
  useAnnouncement(`${rangeText}, ${recordedDaysText}`);

  return (
    <View style={styles.overview}>
      <ContentRow
        title={rangeText}
        subtitle={recordedDaysText}
        badge={{ icon: 'document-text-outline', tone: 'monitor' }}
        isHeading
      />
      <View style={[styles.facts, { backgroundColor: colors.surfaceVariant }]}>
        {facts.map(({ label, text }) => (
          <AppText key={label} variant="secondary">
            <AppText variant="secondaryBold">{`${label}: `}</AppText>
            {text}
          </AppText>
        ))}
      </View>
      <AppText variant="caption" color="textSecondary">
        {SCALE_STATEMENT}
      </AppText>
      <DayMarkLegend days={period.days} />
    </View>
  );
}

const styles = StyleSheet.create({
  overview: { gap: SPACING.sm },
  facts: {
    gap: 2,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.field,
  },
});
