import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SafetySheet } from '@/components/safety/SafetySheet';
import { ActionButton } from '@/components/ui/ActionButton';
import { AppIcon } from '@/components/ui/AppIcon';
import { AppText } from '@/components/ui/AppText';
import { SurfaceCard } from '@/components/ui/SurfaceCard';
import { SPACING } from '@/constants/layout';

export function StopReminder(): ReactNode {
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <SurfaceCard isFullBleed style={styles.card}>
      <View style={styles.reminder}>
        <AppIcon name="hand-left-outline" color="joy" />
        <AppText variant="secondaryBold">Stop if you feel unwell</AppText>
      </View>
      <ActionButton
        label="Safety"
        icon="call-outline"
        variant="text"
        isCompact
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <SafetySheet onClose={() => setIsSheetOpen(false)} />}
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingLeft: SPACING.md,
    paddingRight: SPACING.sm,
  },
  reminder: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.sm,
  },
});
