import { execFileSync } from 'node:child_process';
import { existsSync } from 'node:fs';

import { DARK_COLORS, LIGHT_COLORS } from '@/constants/colors';

const config = JSON.parse(
  execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
    {
      env: {
        ...process.env,
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        EXPO_UNSTABLE_HEADLESS: '1',
      },
    },
  ),
);
const { android, ios } = config._internal.modResults;
const [, splash] = config.plugins.find(([name]) => name === 'expo-splash-screen');

it('keeps the identifiers that installed apps store their records under', () => {
  expect([config.ios.bundleIdentifier, config.android.package]).toEqual([
    'app.andante.companion',
    'app.andante.companion',
  ]);
});

it('requests only the INTERNET and VIBRATE permissions on Android', () => {
  const permissions = android.manifest.manifest['uses-permission']
    .map((element) => element.$)
    .filter((attributes) => attributes['tools:node'] !== 'remove');

  expect(permissions.map((attributes) => attributes['android:name']).sort()).toEqual([
    'android.permission.INTERNET',
    'android.permission.VIBRATE',
  ]);
});

it('asks for no permission on iOS', () => {
  expect(Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'))).toEqual([]);
});

it('includes the records in iOS device backups', () => {
  expect(ios.infoPlist.RCTAsyncStorageExcludeFromBackup).toBe(false);
});

it('raises the Android storage cap', () => {
  expect(android.gradleProperties).toContainEqual({
    type: 'property',
    key: 'AsyncStorage_db_size_in_MB',
    value: '200',
  });
});

it('lets iOS follow the appearance', () => {
  expect(ios.infoPlist.UIUserInterfaceStyle).toBe('Automatic');
});

it("matches each splash background to the app's", () => {
  expect([splash.backgroundColor, splash.dark.backgroundColor]).toEqual([
    LIGHT_COLORS.background,
    DARK_COLORS.background,
  ]);
});

it.each([
  config.icon,
  config.android.adaptiveIcon.foregroundImage,
  config.android.adaptiveIcon.monochromeImage,
  splash.image,
  splash.dark.image,
])('has the image %s', (path) => {
  expect(existsSync(path)).toBe(true);
});
