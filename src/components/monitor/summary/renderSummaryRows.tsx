import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { ITEM_GROUPS, QUESTIONS_HEADING } from '@/lib/monitor/labels';
import { SUMMARY_DISCLAIMER, type AppointmentSummary } from '@/lib/monitor/summary';

import { SummaryItemSection } from './SummaryItemSection';
import { SummaryOverview } from './SummaryOverview';
import { SummaryRow } from './SummaryRow';

/**
 * Returns the document as keyed rows for a virtualized list, because it can hold years of notes.
 */
export function renderSummaryRows(summary: AppointmentSummary): ReactElement[] {
  return [
    <SummaryRow key="overview" isFirst>
      <SummaryOverview summary={summary} />
    </SummaryRow>,
    ...ITEM_GROUPS.flatMap(({ title, itemKeys }) =>
      itemKeys.map((itemKey, index) => (
        <SummaryRow key={itemKey} heading={index === 0 && title}>
          <SummaryItemSection summary={summary} itemKey={itemKey} />
        </SummaryRow>
      )),
    ),
    ...summary.questions.map((text, index) => (
      <SummaryRow key={`question ${index}`} heading={index === 0 && QUESTIONS_HEADING}>
        <AppText>{text}</AppText>
      </SummaryRow>
    )),
    ...summary.notes.map(({ label, text }, index) => (
      <SummaryRow key={`note ${label}`} heading={index === 0 && 'Notes'}>
        <View>
          <AppText variant="secondaryBold" color="textSecondary">
            {label}
          </AppText>
          <AppText>{text}</AppText>
        </View>
      </SummaryRow>
    )),
    <SummaryRow key="disclaimer" isLast>
      <AppText variant="caption" color="textSecondary">
        {SUMMARY_DISCLAIMER}
      </AppText>
    </SummaryRow>,
  ];
}
