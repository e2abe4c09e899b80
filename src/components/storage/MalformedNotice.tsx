import type { ReactNode } from 'react';

import { useSaveAttempt } from '@/components/hooks/useSaveAttempt';
import { ActionButton } from '@/components/ui/ActionButton';
import { NoticeCard } from '@/components/ui/NoticeCard';
import { formatCollectionNames } from '@/lib/storage/labels';
import { useRecoveryStore } from '@/store/hooks';

import { useShareRecoveryCopies } from './useShareRecoveryCopies';

type Props = { collectionNames: string[] };

export function MalformedNotice({ collectionNames }: Props): ReactNode {
  const dismissRecoveryNotice = useRecoveryStore((state) => state.dismissRecoveryNotice);
  const shareRecoveryCopies = useShareRecoveryCopies();
  const attemptSave = useSaveAttempt();

  return (
    <NoticeCard
      title={`Your ${formatCollectionNames(collectionNames)} couldn't be read`}
      description="That part has started empty, and everything else is unchanged. A copy of what was stored is kept in Settings."
    >
      <ActionButton
        label="Export copy"
        variant="outlined"
        isCompact
        onPress={shareRecoveryCopies}
      />
      <ActionButton
        label="Dismiss"
        variant="outlined"
        isCompact
        onPress={() => attemptSave(dismissRecoveryNotice)}
      />
    </NoticeCard>
  );
}
