import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance } from 'react-native';

import type { SystemUi } from '../services';

/** Holds the splash screen until `hideSplashScreen`. Failures here are cosmetic and are ignored. */
export function createDeviceSystemUi(): SystemUi {
  preventAutoHideAsync().catch(() => {});
  return {
    setAppearance: (appearance) => {
      Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance);
    },
    setBackgroundColor: (color) => {
      setBackgroundColorAsync(color).catch(() => {});
    },
    hideSplashScreen: hide,
    acquireWakeLock: () => {
      activateKeepAwakeAsync().catch(() => {});
      return () => {
        deactivateKeepAwake().catch(() => {});
      };
    },
  };
}
