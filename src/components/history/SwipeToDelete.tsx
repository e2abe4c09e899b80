import { useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { useDisplay } from '@/components/theme/DisplayProvider';
import { AppIcon } from '@/components/ui/AppIcon';

type Props = { onSwipe: () => void; children: ReactNode };

/** A left swipe calls `onSwipe` and the row springs back. The caller asks before deleting. */
export function SwipeToDelete({ onSwipe, children }: Props): ReactNode {
  const { colors } = useDisplay();
  const swipeableRef = useRef<SwipeableMethods>(null);

  function handleSwipe(): void {
    swipeableRef.current?.close();
    onSwipe();
  }

  return (
    <Swipeable
      ref={swipeableRef}
      overshootRight={false}
      onSwipeableWillOpen={handleSwipe}
      childrenContainerStyle={{ backgroundColor: colors.surface }}
      renderRightActions={() => (
        <View style={[styles.action, { backgroundColor: colors.error }]}>
          <AppIcon name="trash-outline" size={24} color="onPrimary" />
        </View>
      )}
    >
      {children}
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  action: { alignItems: 'center', justifyContent: 'center', width: 96 },
});
