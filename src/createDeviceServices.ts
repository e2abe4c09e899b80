import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { selectionAsync } from 'expo-haptics';
import { Linking, Platform } from 'react-native';

import { AndroidDatePicker } from '@/components/device/AndroidDatePicker';
import { IosDatePicker } from '@/components/device/IosDatePicker';
import { deviceAccessibility } from '@/lib/device/accessibility';
import { createHttpAnalyticsTransport } from '@/lib/device/analyticsTransport';
import { deviceFilePicker } from '@/lib/device/filePicker';
import { deviceLifecycle } from '@/lib/device/lifecycle';
import { devicePrinter } from '@/lib/device/printer';
import { createDeviceSharing } from '@/lib/device/sharing';
import { createDeviceSystemUi } from '@/lib/device/systemUi';
import type { Services } from '@/lib/services';

export function createDeviceServices(): Services {
  return {
    appVersion: Constants.expoConfig?.version ?? '',
    storage: AsyncStorage,
    clock: { getNow: () => new Date() },
    // The wrapper defers evaluating expo-crypto until the first save.
    createId: () => randomUUID(),
    lifecycle: deviceLifecycle,
    analytics: createHttpAnalyticsTransport(process.env.EXPO_PUBLIC_ANALYTICS_URL),
    sharing: createDeviceSharing(Platform.OS),
    filePicker: deviceFilePicker,
    printer: devicePrinter,
    DatePicker: Platform.OS === 'android' ? AndroidDatePicker : IosDatePicker,
    dialer: { dialNumber: (dialString) => Linking.openURL(`tel:${dialString}`) },
    haptics: { playSelection: () => selectionAsync().catch(() => {}) },
    accessibility: deviceAccessibility,
    systemUi: createDeviceSystemUi(),
  };
}
