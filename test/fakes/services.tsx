import { randomUUID } from 'node:crypto';

import { TextInput } from 'react-native';

import { createFakeAnalytics } from './analytics';
import { createFakeStorage } from './storage';

function FakeDatePicker({ onSelect }) {
  return <TextInput aria-label="Date picker" onChangeText={onSelect} />;
}

function createFakeLifecycle() {
  const listeners = new Set();
  return {
    subscribe: (listener) => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    emitChange: () => [...listeners].forEach((listener) => listener()),
  };
}

function createFakeSystemUi() {
  const systemUi = {
    wakeLockCount: 0,
    setAppearance: jest.fn(),
    setBackgroundColor: jest.fn(),
    hideSplashScreen: jest.fn(),
    acquireWakeLock: () => {
      systemUi.wakeLockCount += 1;
      return () => {
        systemUi.wakeLockCount -= 1;
      };
    },
  };
  return systemUi;
}

/** The clock follows `jest.setSystemTime`. */
export function createFakeServices(overrides = {}) {
  return {
    appVersion: '1.2.3',
    storage: createFakeStorage(),
    clock: { getNow: () => new Date() },
    createId: () => randomUUID(),
    lifecycle: createFakeLifecycle(),
    analytics: createFakeAnalytics(),
    sharing: {
      shareFile: jest.fn(async () => {}),
      saveToDirectory: jest.fn(async () => 'saved'),
      deleteCachedFiles: jest.fn(async () => {}),
    },
    filePicker: { pickFile: jest.fn(async () => null) },
    printer: { sharePdf: jest.fn(async () => {}), printDocument: jest.fn(async () => 'opened') },
    DatePicker: FakeDatePicker,
    dialer: { dialNumber: jest.fn(async () => {}) },
    haptics: { playSelection: jest.fn() },
    accessibility: { announceMessage: jest.fn(), subscribeToReducedMotion: () => () => {} },
    systemUi: createFakeSystemUi(),
    ...overrides,
  };
}
