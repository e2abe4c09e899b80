import type { ReactNode } from 'react';

import { EmptyStateScene } from '@/components/artwork/EmptyStateScene';
import { DraftNotice } from '@/components/form/DraftNotice';
import { FormTextField } from '@/components/form/FormTextField';
import { useDraftForm } from '@/components/form/useDraftForm';
import { useLastPresentValue } from '@/components/hooks/useLastPresentValue';
import { ScreenLayout } from '@/components/layout/ScreenLayout';
import { StackHeader } from '@/components/layout/StackHeader';
import { ActionButton } from '@/components/ui/ActionButton';
import { DeleteButton } from '@/components/ui/DeleteButton';
import { IllustratedCard } from '@/components/ui/IllustratedCard';
import { SurfaceCard } from '@/components/ui/SurfaceCard';
import { getDraftKey } from '@/lib/draft/drafts';
import { careContactSchema, type CareContact } from '@/lib/settings/careContact';
import { useAppSettingsStore } from '@/store/hooks';

export default function CareContactRoute(): ReactNode {
  const careContact = useLastPresentValue(useAppSettingsStore((state) => state.careContact));
  const setCareContact = useAppSettingsStore((state) => state.setCareContact);
  const { form, isDraftRestored, discardDraft, submitForm } = useDraftForm<CareContact>({
    draftKey: getDraftKey('careContact'),
    schema: careContactSchema,
    initialValues: careContact ?? { name: '', phoneNumber: '' },
    saveRecord: ({ name, phoneNumber }) =>
      setCareContact({ name: name.trim(), phoneNumber: phoneNumber.trim() }),
    savedMessage: 'Number saved. Find it under Safety.',
  });

  return (
    <ScreenLayout
      eventName={null}
      header={<StackHeader title="Someone to call" />}
      footer={<ActionButton label="Save number" onPress={submitForm} />}
    >
      {isDraftRestored && <DraftNotice onDiscard={discardDraft} />}
      <IllustratedCard
        artwork={<EmptyStateScene subject="speechBubbles" />}
        title="Keep a number to hand"
        description="Save the number your care team gave you, and call it from Safety."
      />
      <SurfaceCard>
        <FormTextField
          control={form.control}
          name="name"
          label="Name"
          placeholder="For example, Chemo helpline"
          autoCapitalize="words"
        />
        <FormTextField
          control={form.control}
          name="phoneNumber"
          label="Phone number"
          keyboardType="phone-pad"
        />
      </SurfaceCard>
      {careContact && (
        <DeleteButton
          deletion={{
            noun: 'number',
            consequence: 'It will no longer appear under Safety.',
            deleteRecord: () => setCareContact(null),
          }}
        />
      )}
    </ScreenLayout>
  );
}
