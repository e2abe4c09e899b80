import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SurfaceCard } from '@/components/ui/SurfaceCard';
import { BAR_SHADOW, RADII, SPACING } from '@/constants/layout';

import { ContentColumn } from './ContentColumn';
import { MAIN_TABS, TabButton } from './TabButton';

export function FloatingTabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const selectedRouteName = state.routes[state.index]?.name;

  return (
    <ContentColumn
      style={{ paddingTop: SPACING.xs, paddingBottom: Math.max(insets.bottom, SPACING.md) }}
    >
      <SurfaceCard role="tablist" isFullBleed style={styles.bar}>
        {MAIN_TABS.map((tab) => (
          <TabButton
            key={tab.routeName}
            tab={tab}
            isSelected={tab.routeName === selectedRouteName}
            navigation={navigation}
          />
        ))}
      </SurfaceCard>
    </ContentColumn>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    padding: SPACING.xs,
    borderRadius: RADII.bar,
    boxShadow: BAR_SHADOW,
  },
});
