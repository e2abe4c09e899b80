import { useEffect, type ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useDisplay } from '@/components/theme/DisplayProvider';
import { MAX_CONTENT_WIDTH, RADII, SPACING } from '@/constants/layout';
import { useSnackbarStore } from '@/store/hooks';

import { AppText } from './AppText';
import { DoubleTapGuard } from './DoubleTapGuard';
import { EnterTransition } from './EnterTransition';
import { FormScrollView } from './FormScrollView';
import { Snackbar } from './Snackbar';

type Props = { title: string; description?: string; onClose: () => void; children: ReactNode };

/** Open while mounted. Back, the escape gesture and a tap outside call `onClose`. */
export function BottomSheet({ title, description, onClose, children }: Props): ReactNode {
  const { colors, isLargeText } = useDisplay();
  const insets = useSafeAreaInsets();
  const message = useSnackbarStore((state) => state.message);
  const setSheetOpen = useSnackbarStore((state) => state.setSheetOpen);

  useEffect(() => {
    setSheetOpen(true);
    return () => setSheetOpen(false);
  }, [setSheetOpen]);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.backdrop, { backgroundColor: colors.scrim }]}
      >
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={onClose}
          style={[styles.outsideArea, { minHeight: insets.top + SPACING.xl }]}
        />
        <EnterTransition
          effect="slideUp"
          style={[styles.sheet, { backgroundColor: colors.surface }]}
        >
          <FormScrollView style={styles.scrollView}>
            <View
              accessibilityViewIsModal
              onAccessibilityEscape={onClose}
              style={[
                styles.content,
                isLargeText && styles.narrowPadding,
                { paddingBottom: insets.bottom + SPACING.lg },
              ]}
            >
              <View>
                <AppText variant="title" role="heading">
                  {title}
                </AppText>
                {description ? <AppText color="textSecondary">{description}</AppText> : null}
              </View>
              {children}
              {message?.isError && <Snackbar message={message} />}
            </View>
          </FormScrollView>
        </EnterTransition>
        <DoubleTapGuard contentKey={title} isActiveOnMount />
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1 },
  outsideArea: { flexGrow: 1 },
  sheet: {
    flexShrink: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    overflow: 'hidden',
  },
  // In Yoga, a scroll view's default flexGrow stretches its content-sized parent to full height.
  scrollView: { flexGrow: 0 },
  content: { gap: SPACING.lg, paddingHorizontal: SPACING.lg + SPACING.xs, paddingTop: SPACING.xl },
  narrowPadding: { paddingHorizontal: SPACING.md },
});
