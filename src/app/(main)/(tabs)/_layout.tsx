import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';

import { FloatingTabBar } from '@/components/layout/FloatingTabBar';

export default function MainTabsLayout(): ReactNode {
  return (
    <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <FloatingTabBar {...props} />}>
      <Tabs.Screen name="index" />
    </Tabs>
  );
}
