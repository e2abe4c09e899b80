import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { DraftNotice } from '@/components/form/DraftNotice';
import { FormTextField } from '@/components/form/FormTextField';
import { useDraftForm } from '@/components/form/useDraftForm';
import { useLastPresentValue } from '@/components/hooks/useLastPresentValue';
import { useRecordId } from '@/components/hooks/useRecordId';
import { ScreenLayout } from '@/components/layout/ScreenLayout';
import { StackHeader } from '@/components/layout/StackHeader';
import { ActionButton } from '@/components/ui/ActionButton';
import { DeleteButton } from '@/components/ui/DeleteButton';
import { SurfaceCard } from '@/components/ui/SurfaceCard';
import { getDraftKey } from '@/lib/draft/drafts';
import { MAX_QUESTION_LENGTH, questionFormSchema } from '@/lib/monitor/schema';
import { findById } from '@/lib/records';
import { useMonitorStore } from '@/store/hooks';

/** Edits the question `id`, or adds a new one. */
export default function QuestionRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id?: string }>();
  const question = useLastPresentValue(useMonitorStore((state) => findById(state.questions, id)));
  const saveQuestion = useMonitorStore((state) => state.saveQuestion);
  const deleteQuestion = useMonitorStore((state) => state.deleteQuestion);
  const questionId = useRecordId(question?.id);
  const { form, isDraftRestored, discardDraft, submitForm } = useDraftForm<{ text: string }>({
    draftKey: getDraftKey('question', question?.id),
    schema: questionFormSchema,
    initialValues: { text: question?.text ?? '' },
    saveRecord: ({ text }) => saveQuestion({ id: questionId, text: text.trim() }),
    savedMessage: 'Question saved',
  });

  return (
    <ScreenLayout
      eventName={null}
      header={<StackHeader title={question ? 'Edit question' : 'Add a question'} />}
      footer={<ActionButton label="Save question" onPress={submitForm} />}
    >
      {isDraftRestored && <DraftNotice onDiscard={discardDraft} />}
      <SurfaceCard>
        <FormTextField
          control={form.control}
          name="text"
          label="What would you like to ask?"
          placeholder="A few words are enough to remind you"
          minHeight={160}
          characterLimit={MAX_QUESTION_LENGTH}
          hint="Shown in your summary."
        />
      </SurfaceCard>
      {question && (
        <DeleteButton
          deletion={{
            noun: 'question',
            consequence: 'It will no longer be in your summary.',
            deleteRecord: () => deleteQuestion(question.id),
          }}
        />
      )}
    </ScreenLayout>
  );
}
