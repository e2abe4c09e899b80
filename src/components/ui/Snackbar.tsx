import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';

import { useDisplay } from '@/components/theme/DisplayProvider';
import { RADII, SPACING, TARGET_SIZE } from '@/constants/layout';
import { useSnackbarStore } from '@/store/hooks';
import type { SnackbarMessage } from '@/store/snackbarStore';

import { AppIcon } from './AppIcon';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

type Props = { message: SnackbarMessage };

export function Snackbar({ message: { text, isError, action } }: Props): ReactNode {
  const { colors, isLargeText } = useDisplay();
  const { height } = useWindowDimensions();
  const dismissMessage = useSnackbarStore((state) => state.dismissMessage);
  const contentColor = isError ? 'onPrimary' : 'onSnackbar';

  function runAction(): void {
    dismissMessage();
    action?.onPress();
  }

  return (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      style={[
        styles.snackbar,
        { maxHeight: height / 3, backgroundColor: isError ? colors.error : colors.snackbar },
      ]}
      contentContainerStyle={[styles.content, isLargeText && styles.wrappedContent]}
    >
      <AppText
        variant="secondaryBold"
        color={contentColor}
        style={[styles.text, isLargeText ? styles.fullWidthText : styles.rowText]}
      >
        {text}
      </AppText>
      {action && (
        <Touchable label={action.label} onPress={runAction} style={styles.button}>
          <AppText variant="secondaryBold" color={contentColor} style={styles.actionLabel}>
            {action.label}
          </AppText>
        </Touchable>
      )}
      <Touchable label="Dismiss message" onPress={dismissMessage} style={styles.button}>
        <AppIcon name="close" color={contentColor} />
      </Touchable>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  snackbar: { flexGrow: 0, flexShrink: 0, borderRadius: RADII.field },
  content: { flexDirection: 'row', alignItems: 'center', paddingLeft: SPACING.lg },
  wrappedContent: { flexWrap: 'wrap', justifyContent: 'flex-end' },
  text: { paddingVertical: SPACING.md },
  rowText: { flex: 1 },
  fullWidthText: { width: '100%' },
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: TARGET_SIZE.regular,
    minHeight: TARGET_SIZE.regular,
    paddingHorizontal: SPACING.sm,
  },
  actionLabel: { textDecorationLine: 'underline' },
});
