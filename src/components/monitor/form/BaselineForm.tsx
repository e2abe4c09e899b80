import type { ReactNode } from 'react';

import { DraftNotice } from '@/components/form/DraftNotice';
import { useDraftForm } from '@/components/form/useDraftForm';
import { ScreenLayout } from '@/components/layout/ScreenLayout';
import { ActionButton } from '@/components/ui/ActionButton';
import { getDraftKey } from '@/lib/draft/drafts';
import {
  baselineFormSchema,
  getRatingFormValues,
  type RatingFormValues,
} from '@/lib/monitor/schema';
import { useMonitorStore } from '@/store/hooks';

import { RatingFormFields } from './RatingFormFields';

type Props = {
  header: ReactNode;
  closesOnSave: boolean;
  /** The introduction above the fields. */
  children: ReactNode;
};

export function BaselineForm({ header, closesOnSave, children }: Props): ReactNode {
  const baseline = useMonitorStore((state) => state.baseline);
  const saveBaseline = useMonitorStore((state) => state.saveBaseline);
  const { form, isDraftRestored, discardDraft, submitForm } = useDraftForm<RatingFormValues>({
    draftKey: getDraftKey('baseline'),
    schema: baselineFormSchema,
    initialValues: getRatingFormValues(baseline),
    saveRecord: (values) => saveBaseline(baselineFormSchema.cast(values)),
    savedMessage: 'Baseline saved',
    closesOnSave,
    describeErrors: (errors) => errors.ratings && 'Rate all 12 items first. 0 means none.',
  });

  return (
    <ScreenLayout
      eventName="screen_baseline"
      header={header}
      footer={<ActionButton label="Save baseline" onPress={submitForm} />}
    >
      {isDraftRestored && <DraftNotice onDiscard={discardDraft} />}
      {children}
      <RatingFormFields control={form.control} prompt="Think of the hardest part of a usual day." />
    </ScreenLayout>
  );
}
