import type { ReactNode } from 'react';
import { View } from 'react-native';

import { DraftNotice } from '@/components/form/DraftNotice';
import { useDraftForm } from '@/components/form/useDraftForm';
import { ScreenLayout } from '@/components/layout/ScreenLayout';
import { ActionButton } from '@/components/ui/ActionButton';
import type { CalendarDate } from '@/lib/dates/calendarDate';
import { getDraftKey } from '@/lib/draft/drafts';
import { findEntryToCopy } from '@/lib/monitor/entries';
import {
  entryFormSchema,
  getRatingFormValues,
  type MonitorEntry,
  type RatingFormValues,
} from '@/lib/monitor/schema';
import { findByDate } from '@/lib/records';
import { useMonitorStore } from '@/store/hooks';

import { CopyLastEntryButton } from './CopyLastEntryButton';
import { FillWithNoneButton } from './FillWithNoneButton';
import { RatingFormFields } from './RatingFormFields';

type Props = {
  /** Constant while mounted, so answers cannot move to another day. */
  date: CalendarDate;
  monitorEntries: MonitorEntry[];
  header: ReactNode;
  dateSelector: ReactNode;
};

export function EntryForm({ date, monitorEntries, header, dateSelector }: Props): ReactNode {
  const entry = findByDate(monitorEntries, date);
  const entryToCopy = findEntryToCopy(monitorEntries, date);
  const saveEntry = useMonitorStore((state) => state.saveEntry);
  const { form, isDraftRestored, discardDraft, submitForm } = useDraftForm<RatingFormValues>({
    draftKey: getDraftKey('monitorEntry', date),
    schema: entryFormSchema,
    initialValues: getRatingFormValues(entry),
    saveRecord: (values) => saveEntry(date, values),
    savedMessage: 'Entry saved',
    describeErrors: (errors) => errors.ratings && 'Add a rating or a note first.',
  });

  return (
    <ScreenLayout
      eventName="screen_monitor_entry"
      header={header}
      footer={
        <View>
          <FillWithNoneButton form={form} />
          <ActionButton label="Save entry" onPress={submitForm} />
        </View>
      }
    >
      {dateSelector}
      {isDraftRestored && <DraftNotice onDiscard={discardDraft} />}
      {entryToCopy && <CopyLastEntryButton form={form} entry={entryToCopy} />}
      <RatingFormFields
        control={form.control}
        prompt="Think of the hardest part of the day. Leave out any you like."
      />
    </ScreenLayout>
  );
}
