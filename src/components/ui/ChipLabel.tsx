import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useDisplay } from '@/components/theme/DisplayProvider';
import { RADII, SPACING, TARGET_SIZE } from '@/constants/layout';

import { AppIcon, type AppIconName } from './AppIcon';
import { AppText } from './AppText';

type Props = { label: string; isActive: boolean; icon?: AppIconName };

/** The visible pill of a chip. Its vertical margin completes the touch target. */
export function ChipLabel({ label, isActive, icon }: Props): ReactNode {
  const { colors, isNarrow } = useDisplay();
  const contentColor = isActive ? 'onPrimary' : 'textPrimary';

  return (
    <View
      style={[
        styles.pill,
        isNarrow && styles.narrowPadding,
        {
          backgroundColor: isActive ? colors.primary : colors.surface,
          borderColor: isActive ? colors.primary : colors.controlOutline,
        },
      ]}
    >
      {icon && <AppIcon name={icon} size={16} color={contentColor} />}
      <AppText variant="secondaryBold" color={contentColor}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    minWidth: TARGET_SIZE.regular,
    minHeight: TARGET_SIZE.regular - 2 * SPACING.xs,
    marginVertical: SPACING.xs,
    paddingHorizontal: SPACING.md,
    borderWidth: 1,
    borderRadius: RADII.bar,
  },
  narrowPadding: { paddingHorizontal: SPACING.sm },
});
