import { useState, type ReactNode } from 'react';

import { useSaveAttempt } from '@/components/hooks/useSaveAttempt';
import { ActionButton } from '@/components/ui/ActionButton';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { NoticeCard } from '@/components/ui/NoticeCard';
import { formatCollectionNames } from '@/lib/storage/labels';
import { useRecoveryStore, useSnackbarStore } from '@/store/hooks';

type Props = { collectionNames: string[] };

export function UnreadableNotice({ collectionNames }: Props): ReactNode {
  const retryUnreadable = useRecoveryStore((state) => state.retryUnreadable);
  const resetUnreadable = useRecoveryStore((state) => state.resetUnreadable);
  const showMessage = useSnackbarStore((state) => state.showMessage);
  const attemptSave = useSaveAttempt();
  const [isConfirming, setIsConfirming] = useState(false);
  const names = formatCollectionNames(collectionNames);

  async function retryLoading(): Promise<void> {
    if (await retryUnreadable()) {
      showMessage({ text: 'Everything has opened' });
    } else {
      showMessage({
        text: "That didn't work. You can restart your phone and try again.",
        isError: true,
      });
    }
  }

  return (
    <>
      <NoticeCard
        title={`Your ${names} couldn't be opened`}
        description="Nothing has been deleted. To protect what is stored, that part looks empty and can't be changed for now."
      >
        <ActionButton label="Try again" isCompact onPress={retryLoading} />
        <ActionButton
          label="Start again"
          variant="outlined"
          isCompact
          onPress={() => setIsConfirming(true)}
        />
      </NoticeCard>
      {isConfirming && (
        <ConfirmSheet
          title="Start that part again?"
          description={`Your stored ${names} will be removed. Everything else stays. This can't be undone.`}
          confirmLabel="Remove"
          onConfirm={() => attemptSave(resetUnreadable)}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
