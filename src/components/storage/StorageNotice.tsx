import type { ReactNode } from 'react';

import { useRecoveryStore } from '@/store/hooks';

import { MalformedNotice } from './MalformedNotice';
import { UnreadableNotice } from './UnreadableNotice';

/** Renders nothing unless a collection failed to load. */
export function StorageNotice(): ReactNode {
  const unreadableNames = useRecoveryStore((state) => state.unreadableNames);
  const recoveryCopies = useRecoveryStore((state) => state.recoveryCopies);
  const malformedNames = recoveryCopies
    .filter((copy) => !copy.isNoticeDismissed)
    .map((copy) => copy.collectionName);

  return (
    <>
      {unreadableNames.length > 0 && <UnreadableNotice collectionNames={unreadableNames} />}
      {malformedNames.length > 0 && <MalformedNotice collectionNames={malformedNames} />}
    </>
  );
}
