import { useFocusEffect, useIsFocused } from 'expo-router';
import { useCallback, useState, type ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsInsideTab } from '@/components/navigation/tabVisibility';
import { useDisplay } from '@/components/theme/DisplayProvider';
import { Snackbar } from '@/components/ui/Snackbar';
import { SPACING } from '@/constants/layout';
import type { ScreenEventName } from '@/lib/analytics/eventNames';
import { useAnalytics, useSnackbarStore } from '@/store/hooks';

import { ContentColumn } from './ContentColumn';
import { ClosedSnackbarHeightContext } from './SnackbarSpacer';

export type ScreenFrameProps = {
  /** Tracked on each focus. Null for a screen that must not reach analytics. */
  eventName: ScreenEventName | null;
  header?: ReactNode;
  footer?: ReactNode;
  children: ReactNode;
};

/** The safe area, keyboard avoidance, header and snackbar around a screen's scrolling content. */
export function ScreenFrame({ eventName, header, footer, children }: ScreenFrameProps): ReactNode {
  const { colors } = useDisplay();
  const insets = useSafeAreaInsets();
  const hasTabBar = useIsInsideTab();
  const isFocused = useIsFocused();
  const analytics = useAnalytics();
  const message = useSnackbarStore((state) =>
    isFocused && !state.isSheetOpen ? state.message : null,
  );
  const dismissPersistentMessage = useSnackbarStore((state) => state.dismissPersistentMessage);
  const [snackbarHeight, setSnackbarHeight] = useState(0);

  useFocusEffect(
    useCallback(() => {
      if (eventName) {
        analytics.track(eventName);
      }
      return dismissPersistentMessage;
    }, [analytics, eventName, dismissPersistentMessage]),
  );

  return (
    <View
      style={[
        styles.fill,
        {
          backgroundColor: colors.background,
          paddingTop: Math.max(insets.top, SPACING.sm),
          paddingBottom: hasTabBar ? 0 : Math.max(insets.bottom, SPACING.sm),
          paddingLeft: insets.left,
          paddingRight: insets.right,
        },
      ]}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        {header && <ContentColumn style={styles.bar}>{header}</ContentColumn>}
        <ClosedSnackbarHeightContext value={message ? 0 : snackbarHeight}>
          {children}
        </ClosedSnackbarHeightContext>
        {message && (
          <ContentColumn
            style={styles.bar}
            onLayout={(event) => setSnackbarHeight(event.nativeEvent.layout.height)}
          >
            <Snackbar message={message} />
          </ContentColumn>
        )}
        {footer}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  bar: { paddingVertical: SPACING.xs },
});
