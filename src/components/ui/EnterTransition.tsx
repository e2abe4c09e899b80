import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import Animated, { css } from 'react-native-reanimated';

import { useDisplay } from '@/components/theme/DisplayProvider';
import { TRANSITION_DURATION_MS } from '@/constants/layout';

type Props = { effect: keyof typeof KEYFRAMES; style?: StyleProp<ViewStyle>; children?: ReactNode };

const KEYFRAMES = {
  fade: css.keyframes({ from: { opacity: 0.2 }, to: { opacity: 1 } }),
  scale: css.keyframes({
    from: { transform: [{ scale: 0.8 }] },
    to: { transform: [{ scale: 1 }] },
  }),
  slideUp: css.keyframes({
    from: { transform: [{ translateY: 40 }] },
    to: { transform: [{ translateY: 0 }] },
  }),
};

/** Animates `children` once, on mount, unless motion is reduced. */
export function EnterTransition({ effect, style, children }: Props): ReactNode {
  const { isMotionReduced } = useDisplay();
  const animation = {
    animationName: KEYFRAMES[effect],
    animationDuration: TRANSITION_DURATION_MS,
    animationTimingFunction: 'ease-out',
  } as const;

  return <Animated.View style={[style, !isMotionReduced && animation]}>{children}</Animated.View>;
}
