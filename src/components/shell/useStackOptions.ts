import type { NativeStackNavigationOptions } from 'expo-router';

import { useDisplay } from '@/components/theme/DisplayProvider';

export function useStackOptions(): NativeStackNavigationOptions {
  const { isMotionReduced } = useDisplay();
  return { headerShown: false, animation: isMotionReduced ? 'none' : 'default' };
}
