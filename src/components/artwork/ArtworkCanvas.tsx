import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import Svg from 'react-native-svg';

import { useDisplay } from '@/components/theme/DisplayProvider';

type Props = { height: number; backgroundColor: string; children: ReactNode };

const MAX_WINDOW_HEIGHT_RATIO = 0.24;

/** A decorative 360 × 200 drawing, cropped from the top to fit. Hidden at large text sizes. */
export function ArtworkCanvas({ height, backgroundColor, children }: Props): ReactNode {
  const { isLargeText } = useDisplay();
  const { height: windowHeight } = useWindowDimensions();

  if (isLargeText) {
    return null;
  }
  return (
    <View
      aria-hidden
      style={{ height: Math.min(height, windowHeight * MAX_WINDOW_HEIGHT_RATIO), backgroundColor }}
    >
      <Svg width="100%" height="100%" viewBox="0 0 360 200" preserveAspectRatio="xMidYMax slice">
        {children}
      </Svg>
    </View>
  );
}
