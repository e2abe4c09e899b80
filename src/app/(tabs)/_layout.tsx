import type { ReactNode } from 'react';

import { TabNavigator } from '@/components/navigation/TabNavigator';

/** Today is listed first, so Android's Back returns to it from the other tabs. */
export default function MainTabsLayout(): ReactNode {
  return (
    <TabNavigator>
      <TabNavigator.Screen name="index" />
    </TabNavigator>
  );
}
