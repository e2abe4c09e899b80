import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useDisplay } from '@/components/theme/DisplayProvider';
import { AppIcon } from '@/components/ui/AppIcon';
import { AppText } from '@/components/ui/AppText';
import { SurfaceCard } from '@/components/ui/SurfaceCard';
import { Touchable } from '@/components/ui/Touchable';
import { RADII, SPACING, TARGET_SIZE } from '@/constants/layout';
import { MAX_BAR_FONT_SCALE } from '@/constants/typography';

import { ContentColumn } from './ContentColumn';

const TABS = [
  { routeName: 'index', label: 'Today', icon: 'sunny' },
  { routeName: 'activities', label: 'Activities', icon: 'leaf' },
  { routeName: 'monitor', label: 'Monitor', icon: 'clipboard' },
  { routeName: 'history', label: 'History', icon: 'time' },
] as const;

export function FloatingTabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const { colors, isLargeText } = useDisplay();

  return (
    <ContentColumn
      style={{ paddingTop: SPACING.xs, paddingBottom: Math.max(insets.bottom, SPACING.md) }}
    >
      <SurfaceCard role="tablist" isFullBleed style={styles.bar}>
        {TABS.map(({ routeName, label, icon }) => {
          const isSelected = state.routes[state.index]?.name === routeName;
          const color = isSelected ? 'primary' : 'textSecondary';
          return (
            <Touchable
              key={routeName}
              role="tab"
              label={label}
              isSelected={isSelected}
              onPress={() => navigation.navigate(routeName)}
              style={[
                styles.tab,
                !isLargeText && styles.equalWidth,
                isSelected && { backgroundColor: colors.primaryContainer },
              ]}
            >
              <AppIcon name={isSelected ? icon : `${icon}-outline`} size={24} color={color} />
              <AppText variant="caption" color={color} maxScale={MAX_BAR_FONT_SCALE}>
                {label}
              </AppText>
            </Touchable>
          );
        })}
      </SurfaceCard>
    </ContentColumn>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', padding: SPACING.xs, borderRadius: RADII.bar },
  tab: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: TARGET_SIZE.large,
    borderRadius: RADII.card,
    overflow: 'hidden',
  },
  equalWidth: { flexBasis: 0 },
});
