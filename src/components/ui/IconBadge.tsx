import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useDisplay } from '@/components/theme/DisplayProvider';
import type { ColorTone } from '@/constants/colors';
import { RADII } from '@/constants/layout';

import { AppIcon, type AppIconName } from './AppIcon';

/** Without `tone`, the badge is grey. */
export type IconBadgeProps = { icon: AppIconName; tone?: ColorTone };

/** Renders nothing at large text sizes, where the text needs the width. */
export function IconBadge({ icon, tone }: IconBadgeProps): ReactNode {
  const { colors, isLargeText } = useDisplay();

  if (isLargeText) {
    return null;
  }
  return (
    <View
      style={[
        styles.badge,
        { backgroundColor: tone ? colors[`${tone}Container`] : colors.surfaceVariant },
      ]}
    >
      <AppIcon name={icon} color={tone ?? 'textSecondary'} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    width: 44,
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.round,
  },
});
