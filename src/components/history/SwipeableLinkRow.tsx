import { useRef, type ComponentProps, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { useDisplay } from '@/components/theme/DisplayProvider';
import { AppIcon } from '@/components/ui/AppIcon';
import { LinkRow } from '@/components/ui/LinkRow';

type Props = ComponentProps<typeof LinkRow> & { onSwipe: () => void };

/** A left swipe calls `onSwipe` and the row springs back. The caller asks before deleting. */
export function SwipeableLinkRow({ onSwipe, onPress, ...rowProps }: Props): ReactNode {
  const { colors } = useDisplay();
  const swipeableRef = useRef<SwipeableMethods>(null);
  const isDraggedRef = useRef(false);

  function setDragged(isDragged: boolean): void {
    isDraggedRef.current = isDragged;
  }

  function handleSwipe(): void {
    swipeableRef.current?.close();
    onSwipe();
  }

  /** The release that ends a drag is not a press. */
  function handlePress(): void {
    if (!isDraggedRef.current) {
      onPress();
    }
  }

  return (
    <Swipeable
      ref={swipeableRef}
      overshootRight={false}
      onSwipeableOpenStartDrag={() => setDragged(true)}
      onSwipeableWillOpen={handleSwipe}
      onSwipeableClose={() => setDragged(false)}
      childrenContainerStyle={{ backgroundColor: colors.surface }}
      renderRightActions={() => (
        <View style={[styles.action, { backgroundColor: colors.error }]}>
          <AppIcon name="trash-outline" size={24} color="onPrimary" />
        </View>
      )}
    >
      <LinkRow {...rowProps} onPress={handlePress} />
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  action: { alignItems: 'center', justifyContent: 'center', width: 96 },
});
