import { createContext, useContext, useEffect, useMemo, useState, type ReactNode } from 'react';
import { useColorScheme, useWindowDimensions } from 'react-native';

import { DARK_COLORS, LIGHT_COLORS, type ColorTokens } from '@/constants/colors';
import type { AccessibilityService } from '@/lib/services';
import type { AppearanceSetting } from '@/lib/settings/schema';

type Props = {
  appearance: AppearanceSetting;
  accessibility: AccessibilityService;
  children: ReactNode;
};

type DisplayState = {
  colors: ColorTokens;
  isDark: boolean;
  fontScale: number;
  /** True when text is too large for side-by-side layouts at this screen width. */
  isLargeText: boolean;
  /** True on a small phone and with enlarged text, which get less padding and decoration. */
  isNarrow: boolean;
  isMotionReduced: boolean;
};

const LARGE_FONT_SCALE = 1.5;

/** Window width divided by font scale. */
const SCALED_WIDTH_LIMITS = { largeText: 300, narrow: 370 };

const DisplayContext = createContext<DisplayState | null>(null);

export function DisplayProvider({ appearance, accessibility, children }: Props): ReactNode {
  const systemScheme = useColorScheme();
  const { width, fontScale } = useWindowDimensions();
  const [isMotionReduced, setIsMotionReduced] = useState(false);
  useEffect(() => accessibility.subscribeToReducedMotion(setIsMotionReduced), [accessibility]);

  const isDark = (appearance === 'system' ? systemScheme : appearance) === 'dark';
  const isLargeText =
    fontScale >= LARGE_FONT_SCALE || width / fontScale < SCALED_WIDTH_LIMITS.largeText;
  const isNarrow = width / fontScale < SCALED_WIDTH_LIMITS.narrow;
  const display = useMemo(
    () => ({
      colors: isDark ? DARK_COLORS : LIGHT_COLORS,
      isDark,
      fontScale,
      isLargeText,
      isNarrow,
      isMotionReduced,
    }),
    [isDark, fontScale, isLargeText, isNarrow, isMotionReduced],
  );

  return <DisplayContext value={display}>{children}</DisplayContext>;
}

export function useDisplay(): DisplayState {
  const display = useContext(DisplayContext);
  if (!display) {
    throw new Error('DisplayContext is null: render this component inside DisplayProvider');
  }
  return display;
}
