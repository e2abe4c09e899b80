import type { ReactNode } from 'react';
import { Controller } from 'react-hook-form';

import { DraftNotice } from '@/components/form/DraftNotice';
import { FieldGroup } from '@/components/form/FieldGroup';
import { FormMinutesField } from '@/components/form/FormMinutesField';
import { FormTextField } from '@/components/form/FormTextField';
import { useDraftForm } from '@/components/form/useDraftForm';
import { useRecordId } from '@/components/hooks/useRecordId';
import { ScreenLayout } from '@/components/layout/ScreenLayout';
import { StackHeader } from '@/components/layout/StackHeader';
import { ActionButton } from '@/components/ui/ActionButton';
import { SegmentedOptions } from '@/components/ui/SegmentedOptions';
import { SurfaceCard } from '@/components/ui/SurfaceCard';
import { ENERGY_LEVEL_LABELS } from '@/lib/activity/labels';
import {
  ACTIVITY_ENERGY_LEVELS,
  ACTIVITY_LIMITS,
  activityFormSchema,
  type Activity,
  type ActivityFormValues,
} from '@/lib/activity/schema';
import { getDraftKey } from '@/lib/draft/drafts';
import { useActivityStore } from '@/store/hooks';

import { CategoryPicker } from '../CategoryPicker';
import { IconField } from './IconField';
import { StepsField } from './StepsField';

/** Without `activity`, the editor creates a new one. */
type Props = { activity?: Activity };

const NEW_ACTIVITY_VALUES: ActivityFormValues = {
  title: '',
  category: 'joy',
  energyLevel: 'low',
  minutes: 10,
  icon: 'heart',
  steps: [],
};

export function ActivityEditor({ activity }: Props): ReactNode {
  const saveActivity = useActivityStore((state) => state.saveActivity);
  const activityId = useRecordId(activity?.id);
  const { form, isDraftRestored, discardDraft, submitForm } = useDraftForm<ActivityFormValues>({
    draftKey: getDraftKey('activity', activity?.id),
    schema: activityFormSchema,
    initialValues: activity
      ? activityFormSchema.cast(activity, { stripUnknown: true })
      : NEW_ACTIVITY_VALUES,
    saveRecord: (values) => saveActivity(activityId, values),
    savedMessage: 'Activity saved',
  });
  const { control } = form;

  return (
    <ScreenLayout
      eventName="screen_activity_editor"
      header={<StackHeader title={activity ? 'Edit activity' : 'New activity'} />}
      footer={<ActionButton label="Save activity" onPress={submitForm} />}
    >
      {isDraftRestored && <DraftNotice onDiscard={discardDraft} />}
      <SurfaceCard>
        <FormTextField
          control={control}
          name="title"
          label="Title"
          placeholder="For example, Call my sister"
          characterLimit={ACTIVITY_LIMITS.titleLength}
        />
        <FieldGroup label="Category">
          <Controller
            control={control}
            name="category"
            render={({ field: { value, onChange } }) => (
              <CategoryPicker label="Category" selection={value} onPress={onChange} />
            )}
          />
        </FieldGroup>
        <FieldGroup label="Energy level">
          <Controller
            control={control}
            name="energyLevel"
            render={({ field: { value, onChange } }) => (
              <SegmentedOptions
                label="Energy level"
                options={ACTIVITY_ENERGY_LEVELS}
                optionLabels={ENERGY_LEVEL_LABELS}
                value={value}
                onChange={onChange}
              />
            )}
          />
        </FieldGroup>
        <FieldGroup label="Minutes">
          <FormMinutesField control={control} name="minutes" maxMinutes={ACTIVITY_LIMITS.minutes} />
        </FieldGroup>
      </SurfaceCard>
      <SurfaceCard>
        <FieldGroup label="Icon">
          <IconField control={control} />
        </FieldGroup>
      </SurfaceCard>
      <StepsField form={form} />
    </ScreenLayout>
  );
}
