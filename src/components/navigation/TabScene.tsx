import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Screen } from 'react-native-screens';

import { TabVisibilityContext } from './tabVisibility';

type Props = { isVisible: boolean; shouldPreload: boolean; children: ReactNode };

/** The values of `activityState` in react-native-screens. */
const ACTIVITY_STATES = { detached: 0, attached: 2 } as const;

/** Mounts `children` when first visible or preloaded, and keeps them mounted. */
export function TabScene({ isVisible, shouldPreload, children }: Props): ReactNode {
  const [hasBeenVisible, setHasBeenVisible] = useState(isVisible);
  if (isVisible && !hasBeenVisible) {
    setHasBeenVisible(true);
  }

  return (
    <Screen
      activityState={isVisible ? ACTIVITY_STATES.attached : ACTIVITY_STATES.detached}
      style={StyleSheet.absoluteFill}
    >
      <View aria-hidden={!isVisible} collapsable={false} style={styles.content}>
        <TabVisibilityContext value={isVisible}>
          {(hasBeenVisible || shouldPreload) && children}
        </TabVisibilityContext>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
