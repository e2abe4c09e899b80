import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ContentColumn } from '@/components/layout/ContentColumn';
import { SurfaceCard } from '@/components/ui/SurfaceCard';
import { BAR_SHADOW, RADII, SPACING } from '@/constants/layout';

import { TabButton } from './TabButton';

type Props = { selectedRouteName: string | undefined; onSelect: (routeName: string) => void };

const TABS = [
  { routeName: 'index', label: 'Today', icon: 'sunny-outline', selectedIcon: 'sunny' },
  { routeName: 'activities', label: 'Activities', icon: 'leaf-outline', selectedIcon: 'leaf' },
  { routeName: 'monitor', label: 'Monitor', icon: 'clipboard-outline', selectedIcon: 'clipboard' },
  { routeName: 'history', label: 'History', icon: 'time-outline', selectedIcon: 'time' },
] as const;

export function FloatingTabBar({ selectedRouteName, onSelect }: Props): ReactNode {
  const insets = useSafeAreaInsets();

  return (
    <ContentColumn
      style={{ paddingTop: SPACING.xs, paddingBottom: Math.max(insets.bottom, SPACING.md) }}
    >
      <SurfaceCard role="tablist" isFullBleed style={styles.bar}>
        {TABS.map((tab) => (
          <TabButton
            key={tab.routeName}
            {...tab}
            isSelected={tab.routeName === selectedRouteName}
            onSelect={onSelect}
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
