import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import { DraftNotice } from '@/components/form/DraftNotice';
import { FormTextField } from '@/components/form/FormTextField';
import { useDraftForm } from '@/components/form/useDraftForm';
import { useRecordId } from '@/components/hooks/useRecordId';
import { ScreenLayout } from '@/components/layout/ScreenLayout';
import { StackHeader } from '@/components/layout/StackHeader';
import { FeelingField } from '@/components/reflection/FeelingField';
import { ActionButton } from '@/components/ui/ActionButton';
import { PageIntro } from '@/components/ui/PageIntro';
import { SurfaceCard } from '@/components/ui/SurfaceCard';
import { formatLongDate } from '@/lib/dates/dateFormat';
import { getDraftKey } from '@/lib/draft/drafts';
import { findById } from '@/lib/records';
import {
  MAX_REFLECTION_LENGTH,
  reflectionFormSchema,
  type ReflectionFormValues,
} from '@/lib/reflection/schema';
import { useCurrentDate, useReflectionStore } from '@/store/hooks';

/** Edits the reflection `id`, or writes a new one. */
export default function ReflectionRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id?: string }>();
  const today = useCurrentDate();
  const reflection = useReflectionStore((state) => findById(state.reflections, id));
  const saveReflection = useReflectionStore((state) => state.saveReflection);
  const reflectionId = useRecordId(reflection?.id);

  const { form, isDraftRestored, discardDraft, submitForm } = useDraftForm<ReflectionFormValues>({
    draftKey: getDraftKey('reflection', reflection?.id),
    schema: reflectionFormSchema,
    initialValues: {
      date: reflection?.date ?? today,
      feeling: reflection?.feeling ?? null,
      text: reflection?.text ?? '',
    },
    saveRecord: (values) => saveReflection(reflectionId, values),
    savedMessage: 'Reflection saved',
  });
  const date = useWatch({ control: form.control, name: 'date' });

  return (
    <ScreenLayout
      eventName="screen_reflection"
      header={<StackHeader title="Reflect" />}
      footer={<ActionButton label="Save reflection" onPress={submitForm} />}
    >
      {isDraftRestored && <DraftNotice onDiscard={discardDraft} />}
      <PageIntro
        title={date === today ? 'How did today feel?' : 'How did that day feel?'}
        description={formatLongDate(date, today)}
      />
      <FeelingField control={form.control} />
      <SurfaceCard>
        <FormTextField
          control={form.control}
          name="text"
          label="Anything you want to write down"
          placeholder="A word is enough, or nothing at all"
          minHeight={200}
          characterLimit={MAX_REFLECTION_LENGTH}
          hint="Private. Never sent as feedback."
        />
      </SurfaceCard>
    </ScreenLayout>
  );
}
