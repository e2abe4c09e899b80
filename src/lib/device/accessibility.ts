import { AccessibilityInfo } from 'react-native';

import type { AccessibilityService } from '../services';

export const deviceAccessibility: AccessibilityService = {
  announceMessage: (message) => {
    // Unless it is queued, VoiceOver drops an announcement that coincides with a focus change.
    AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
  },
  subscribeToReducedMotion: (listener) => {
    AccessibilityInfo.isReduceMotionEnabled().then(listener, () => {});
    const subscription = AccessibilityInfo.addEventListener('reduceMotionChanged', listener);
    return () => subscription.remove();
  },
};
