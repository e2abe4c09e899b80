import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { useStackOptions } from '@/components/shell/useStackOptions';

/** Places the tabs under a deep-linked screen, so Back has a destination. */
export const unstable_settings = { anchor: '(tabs)' };

export default function MainStackLayout(): ReactNode {
  return <Stack screenOptions={useStackOptions()} />;
}
