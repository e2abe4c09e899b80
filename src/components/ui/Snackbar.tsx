import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { useDisplay } from '@/components/theme/DisplayProvider';
import { RADII, SPACING, TARGET_SIZE } from '@/constants/layout';
import { useSnackbarStore } from '@/store/hooks';
import type { SnackbarMessage } from '@/store/snackbarStore';

import { AppIcon } from './AppIcon';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

type Props = { message: SnackbarMessage };

const NEUTRAL_COLORS = {
  content: 'onSnackbar',
  background: 'snackbar',
  border: 'snackbar',
} as const;
const ERROR_COLORS = { content: 'error', background: 'errorContainer', border: 'error' } as const;

/** Large text scrolls beyond this share of the window, which keeps the buttons in view. */
const MAX_TEXT_HEIGHT_RATIO = 0.3;

export function Snackbar({ message: { text, isError, action } }: Props): ReactNode {
  const { colors, isLargeText } = useDisplay();
  const { height } = useWindowDimensions();
  const dismissMessage = useSnackbarStore((state) => state.dismissMessage);
  const { content, background, border } = isError ? ERROR_COLORS : NEUTRAL_COLORS;

  function runAction(): void {
    dismissMessage();
    action?.onPress();
  }

  const textElement = (
    <AppText variant="secondaryBold" color={content} style={styles.text}>
      {text}
    </AppText>
  );
  return (
    <View
      style={[
        styles.snackbar,
        !isLargeText && styles.row,
        { backgroundColor: colors[background], borderColor: colors[border] },
      ]}
    >
      {isLargeText ? (
        <ScrollView
          persistentScrollbar
          style={{ flexGrow: 0, maxHeight: height * MAX_TEXT_HEIGHT_RATIO }}
        >
          {textElement}
        </ScrollView>
      ) : (
        textElement
      )}
      <View style={styles.buttons}>
        {action && (
          <Touchable label={action.label} onPress={runAction} style={styles.button}>
            <AppText variant="secondaryBold" color={content} style={styles.actionLabel}>
              {action.label}
            </AppText>
          </Touchable>
        )}
        <Touchable label="Dismiss message" onPress={dismissMessage} style={styles.button}>
          <AppIcon name="close" color={content} />
        </Touchable>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  snackbar: { borderWidth: 1, borderRadius: RADII.field },
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  text: { paddingVertical: SPACING.md, paddingLeft: SPACING.lg, paddingRight: SPACING.xs },
  buttons: { flexDirection: 'row', justifyContent: 'flex-end' },
  button: {
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: TARGET_SIZE.regular,
    minHeight: TARGET_SIZE.regular,
    paddingHorizontal: SPACING.sm,
  },
  actionLabel: { textDecorationLine: 'underline' },
});
