import { useEffect } from 'react';

import { useServices } from '@/store/hooks';

/** Announces `message` to screen readers whenever it changes to a non-empty value. */
export function useAnnouncement(message: string | undefined): void {
  const { accessibility } = useServices();

  useEffect(() => {
    if (message) {
      accessibility.announceMessage(message);
    }
  }, [accessibility, message]);
}
