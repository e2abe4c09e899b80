import { AppState } from 'react-native';

import type { AppLifecycle } from '../services';

export const deviceLifecycle: AppLifecycle = {
  subscribe: (listener) => {
    const subscription = AppState.addEventListener('change', listener);
    return () => subscription.remove();
  },
};
