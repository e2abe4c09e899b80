import { selectionAsync } from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { AccessibilityInfo, Appearance, AppState, Linking } from 'react-native';

import { createDeviceServices } from '@/createDeviceServices';

import { openDatabase } from '../storedCollections';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('expo-haptics', () => ({ selectionAsync: jest.fn() }));
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => {}),
  deactivateKeepAwake: jest.fn(async () => {}),
}));
jest.mock('expo-splash-screen', () => ({ preventAutoHideAsync: jest.fn(async () => {}) }));

beforeEach(() => jest.clearAllMocks());

it('stores collections through the AsyncStorage interface', async () => {
  const { storage } = createDeviceServices();
  const database = await openDatabase(storage);

  await database.update(() => ({ treatmentDates: ['2027-03-01'] }));

  expect((await openDatabase(storage)).getState().treatmentDates).toEqual(['2027-03-01']);
});

it('holds the splash screen from creation', () => {
  createDeviceServices();

  expect(preventAutoHideAsync).toHaveBeenCalledTimes(1);
});

it('dials through a tel URL', async () => {
  await createDeviceServices().dialer.dialNumber('+442079460123');

  expect(Linking.openURL).toHaveBeenCalledWith('tel:+442079460123');
});

it('rejects a call on a device without a dialler', async () => {
  Linking.openURL.mockRejectedValueOnce(new Error('Unable to open URL'));

  await expect(createDeviceServices().dialer.dialNumber('111')).rejects.toThrow(
    'Unable to open URL',
  );
});

it('ignores a haptics failure', async () => {
  selectionAsync.mockRejectedValue(new Error('No vibrator'));

  await expect(createDeviceServices().haptics.playSelection()).resolves.toBeUndefined();
});

it.each([
  ['system', 'unspecified'],
  ['light', 'light'],
  ['dark', 'dark'],
])('maps the appearance %s to the native scheme %s', (appearance, expectedScheme) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');

  createDeviceServices().systemUi.setAppearance(appearance);

  expect(setColorScheme).toHaveBeenCalledWith(expectedScheme);
});

it('activates the wake lock when it is acquired', () => {
  createDeviceServices().systemUi.acquireWakeLock();

  expect(activateKeepAwakeAsync).toHaveBeenCalledTimes(1);
});

it('deactivates the wake lock when it is released', () => {
  const releaseWakeLock = createDeviceServices().systemUi.acquireWakeLock();

  releaseWakeLock();

  expect(deactivateKeepAwake).toHaveBeenCalledTimes(1);
});

it('subscribes to app state changes', () => {
  const listener = jest.fn();

  createDeviceServices().lifecycle.subscribe(listener);

  expect(AppState.addEventListener).toHaveBeenCalledWith('change', listener);
});

it('reports the initial reduced-motion setting', async () => {
  AccessibilityInfo.isReduceMotionEnabled.mockResolvedValueOnce(true);
  const { accessibility } = createDeviceServices();

  expect(await new Promise(accessibility.subscribeToReducedMotion)).toBe(true);
});

it('queues an announcement', () => {
  createDeviceServices().accessibility.announceMessage('Entry saved');

  expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenCalledWith(
    'Entry saved',
    { queue: true },
  );
});
