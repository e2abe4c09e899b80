import { useState } from 'react';

import { useServices } from '@/store/hooks';

/** Returns `existingId`, or one new id per mounted form so that saving twice writes one record. */
export function useRecordId(existingId: string | undefined): string {
  const { createId } = useServices();
  const [newId] = useState(createId);
  return existingId ?? newId;
}
