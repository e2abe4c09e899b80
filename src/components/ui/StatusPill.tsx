import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useDisplay } from '@/components/theme/DisplayProvider';
import { RADII, SPACING } from '@/constants/layout';

import { AppIcon, type AppIconName } from './AppIcon';
import { AppText } from './AppText';

type Props = { label: string; icon: AppIconName };

export function StatusPill({ label, icon }: Props): ReactNode {
  const { colors, isLargeText } = useDisplay();

  return (
    <View style={[styles.pill, { backgroundColor: colors.surfaceVariant }]}>
      {!isLargeText && <AppIcon name={icon} size={15} color="textSecondary" />}
      <AppText variant="caption" color="textSecondary">
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    maxWidth: '100%',
    paddingHorizontal: SPACING.sm + 2,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.field,
  },
});
