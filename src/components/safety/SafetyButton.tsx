import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useDisplay } from '@/components/theme/DisplayProvider';
import { AppIcon } from '@/components/ui/AppIcon';
import { AppText } from '@/components/ui/AppText';
import { Touchable } from '@/components/ui/Touchable';
import { RADII, SPACING, TARGET_SIZE } from '@/constants/layout';
import { MAX_BAR_FONT_SCALE } from '@/constants/typography';

import { SafetySheet } from './SafetySheet';

/** The header button that opens the safety sheet. */
export function SafetyButton(): ReactNode {
  const { colors } = useDisplay();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <Touchable
        label="Safety"
        onPress={() => setIsSheetOpen(true)}
        style={[styles.button, { backgroundColor: colors.surfaceVariant }]}
      >
        <AppIcon name="call-outline" size={18} />
        <AppText variant="secondaryBold" maxScale={MAX_BAR_FONT_SCALE}>
          Safety
        </AppText>
      </Touchable>
      {isSheetOpen && <SafetySheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    minHeight: TARGET_SIZE.regular,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.round,
  },
});
