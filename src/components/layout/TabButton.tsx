import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useDisplay } from '@/components/theme/DisplayProvider';
import { AppIcon } from '@/components/ui/AppIcon';
import { AppText } from '@/components/ui/AppText';
import { Touchable } from '@/components/ui/Touchable';
import { RADII, TARGET_SIZE } from '@/constants/layout';
import { MAX_BAR_FONT_SCALE } from '@/constants/typography';

type Props = {
  tab: (typeof MAIN_TABS)[number];
  isSelected: boolean;
  navigation: BottomTabBarProps['navigation'];
};

export const MAIN_TABS = [
  { routeName: 'index', label: 'Today', icon: 'sunny' },
  { routeName: 'activities', label: 'Activities', icon: 'leaf' },
  { routeName: 'monitor', label: 'Monitor', icon: 'clipboard' },
  { routeName: 'history', label: 'History', icon: 'time' },
] as const;

export function TabButton({
  tab: { routeName, label, icon },
  isSelected,
  navigation,
}: Props): ReactNode {
  const { colors, isLargeText } = useDisplay();
  const color = isSelected ? 'primary' : 'textSecondary';

  return (
    <Touchable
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
}

const styles = StyleSheet.create({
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
