import { createContext, useCallback, useContext, useEffect, useRef, type ReactNode } from 'react';
import {
  Keyboard,
  ScrollView,
  TextInput,
  View,
  type HostInstance,
  type ViewStyle,
} from 'react-native';

import { useDisplay } from '@/components/theme/DisplayProvider';

type Props = { style?: ViewStyle; children: ReactNode };

type ScrollIntoView = (target: HostInstance | null) => void;

const LAYOUT_DELAY_MS = 100;

const ScrollIntoViewContext = createContext<ScrollIntoView>(() => {});

/** A scroll view that keeps the focused field visible when the keyboard opens. */
export function FormScrollView({ style, children }: Props): ReactNode {
  const { isMotionReduced } = useDisplay();
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const viewportHeightRef = useRef(0);

  /** Centres `target`, or aligns its top when it is taller than the viewport. */
  const scrollIntoView = useCallback<ScrollIntoView>(
    (target) => {
      if (!contentRef.current) {
        return;
      }
      // The callback does not run for a `target` outside this scroll view.
      target?.measureLayout(contentRef.current, (_left, top, _width, height) => {
        const margin = Math.max(0, (viewportHeightRef.current - height) / 2);
        scrollRef.current?.scrollTo({ y: Math.max(0, top - margin), animated: !isMotionReduced });
      });
    },
    [isMotionReduced],
  );

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      // Android resizes the viewport in response to this same event, so wait for that layout.
      setTimeout(() => scrollIntoView(TextInput.State.currentlyFocusedInput()), LAYOUT_DELAY_MS);
    });
    return () => subscription.remove();
  }, [scrollIntoView]);

  return (
    <ScrollView
      ref={scrollRef}
      style={style}
      tabIndex={0}
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      onLayout={(event) => {
        viewportHeightRef.current = event.nativeEvent.layout.height;
      }}
    >
      <View ref={contentRef} collapsable={false}>
        <ScrollIntoViewContext value={scrollIntoView}>{children}</ScrollIntoViewContext>
      </View>
    </ScrollView>
  );
}

export function useScrollIntoView(): ScrollIntoView {
  return useContext(ScrollIntoViewContext);
}
