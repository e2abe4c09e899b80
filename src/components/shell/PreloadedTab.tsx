import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';

import { useCanPreload } from './useCanPreload';

type Props = { children: ReactNode };

/** Renders a hidden tab after start-up, so that the first switch to it has nothing to mount. */
export function PreloadedTab({ children }: Props): ReactNode {
  const isFocused = useIsFocused();
  const canPreload = useCanPreload();

  return (isFocused || canPreload) && children;
}
