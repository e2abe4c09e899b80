import type { ReactNode } from 'react';

import { EnterTransition } from '@/components/ui/EnterTransition';

import { useCanPreload } from './useCanPreload';

/**
 * Evaluates Reanimated after the first frame, instead of during start-up or the first selection.
 */
export function AnimationPreloader(): ReactNode {
  const canPreload = useCanPreload();

  return canPreload && <EnterTransition effect="fade" />;
}
