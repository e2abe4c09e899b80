import { useSegments } from 'expo-router';
import type { ReactNode } from 'react';

import { DoubleTapGuard } from '@/components/ui/DoubleTapGuard';

/** Guards each screen that opens or closes. A switch between tabs is not guarded. */
export function NavigationTapGuard(): ReactNode {
  const routePath = useSegments().join('/');

  return <DoubleTapGuard contentKey={routePath.includes('(tabs)') ? '(tabs)' : routePath} />;
}
