import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactNode } from 'react';

import { useDisplay } from '@/components/theme/DisplayProvider';
import type { SystemUi } from '@/lib/services';
import type { AppearanceSetting } from '@/lib/settings/schema';

type Props = { systemUi: SystemUi; appearance: AppearanceSetting };

/** Applies the theme to the native UI, then hides the splash screen over a finished first frame. */
export function SystemUiSync({ systemUi, appearance }: Props): ReactNode {
  const { colors, isDark } = useDisplay();

  useEffect(() => {
    systemUi.setAppearance(appearance);
  }, [systemUi, appearance]);
  useEffect(() => {
    systemUi.setBackgroundColor(colors.background);
  }, [systemUi, colors]);
  useEffect(() => {
    systemUi.hideSplashScreen();
  }, [systemUi]);

  return <StatusBar style={isDark ? 'light' : 'dark'} />;
}
