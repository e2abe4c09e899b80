import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { ScreenContainer } from 'react-native-screens';

import { EnterTransition } from '@/components/ui/EnterTransition';
import { waitForNextFrame } from '@/lib/frames';

import { FloatingTabBar } from './FloatingTabBar';
import { TabScene } from './TabScene';
import { useCanPreload } from './useCanPreload';

type Props = {
  scenes: { routeName: string; content: ReactNode }[];
  focusedRouteName: string | undefined;
  onNavigate: (routeName: string) => void;
};

/** Shows a pressed tab immediately, and calls `onNavigate` after that frame. */
export function TabSwitcher({ scenes, focusedRouteName, onNavigate }: Props): ReactNode {
  const canPreload = useCanPreload();
  const [pressedRouteName, setPressedRouteName] = useState<string | null>(null);
  const visibleRouteName = pressedRouteName ?? focusedRouteName;

  async function selectTab(routeName: string): Promise<void> {
    setPressedRouteName(routeName);
    await waitForNextFrame();
    onNavigate(routeName);
    setPressedRouteName(null);
  }

  return (
    <>
      <ScreenContainer hasTwoStates style={styles.container}>
        {scenes.map(({ routeName, content }) => (
          <TabScene
            key={routeName}
            isVisible={routeName === visibleRouteName}
            shouldPreload={canPreload}
          >
            {content}
          </TabScene>
        ))}
      </ScreenContainer>
      <FloatingTabBar selectedRouteName={visibleRouteName} onSelect={selectTab} />
      {/* Evaluates Reanimated now, instead of during start-up or the first selection. */}
      {canPreload && <EnterTransition effect="scale" />}
    </>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, overflow: 'hidden' },
});
