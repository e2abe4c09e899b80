import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppIcon } from '@/components/ui/AppIcon';
import { AppText } from '@/components/ui/AppText';
import { SPACING } from '@/constants/layout';

export function StopReminder(): ReactNode {
  return (
    <View style={styles.reminder}>
      <AppIcon name="hand-left-outline" color="joy" />
      <AppText variant="bodyBold">Stop if you feel unwell</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  reminder: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingBottom: SPACING.xs,
  },
});
