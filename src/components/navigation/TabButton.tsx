import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useDisplay } from '@/components/theme/DisplayProvider';
import { AppIcon, type AppIconName } from '@/components/ui/AppIcon';
import { AppText } from '@/components/ui/AppText';
import { Touchable } from '@/components/ui/Touchable';
import { RADII, TARGET_SIZE } from '@/constants/layout';
import { MAX_BAR_FONT_SCALE } from '@/constants/typography';

type Props = {
  routeName: string;
  label: string;
  icon: AppIconName;
  selectedIcon: AppIconName;
  isSelected: boolean;
  onSelect: (routeName: string) => void;
};

export function TabButton({
  routeName,
  label,
  icon,
  selectedIcon,
  isSelected,
  onSelect,
}: Props): ReactNode {
  const { colors, isLargeText } = useDisplay();
  const color = isSelected ? 'primary' : 'textSecondary';

  return (
    <Touchable
      role="tab"
      label={label}
      isSelected={isSelected}
      onPress={() => onSelect(routeName)}
      style={[
        styles.tab,
        !isLargeText && styles.equalWidth,
        isSelected && { backgroundColor: colors.primaryContainer },
      ]}
    >
      <AppIcon name={isSelected ? selectedIcon : icon} size={24} color={color} />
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
