import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';

import { FloatingTabBar } from '@/components/layout/FloatingTabBar';
import { AnimationPreloader } from '@/components/shell/AnimationPreloader';
import { PreloadedTab } from '@/components/shell/PreloadedTab';

export default function MainTabsLayout(): ReactNode {
  return (
    <>
      <Tabs
        screenOptions={{ headerShown: false, lazy: false }}
        screenLayout={({ children }) => <PreloadedTab>{children}</PreloadedTab>}
        tabBar={(props) => <FloatingTabBar {...props} />}
      >
        <Tabs.Screen name="index" />
      </Tabs>
      <AnimationPreloader />
    </>
  );
}
