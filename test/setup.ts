import 'react-native-gesture-handler/jestSetup';
import * as fc from 'fast-check';

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
// expo-router's testing library installs this mock, which lacks `css`.
jest.mock('react-native-reanimated/mock', () => ({
  ...jest.requireActual('react-native-reanimated/mock'),
  css: { keyframes: (keyframes) => keyframes },
}));
jest.mock('react-native-reanimated', () => jest.requireMock('react-native-reanimated/mock'));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
// Metro resolves this subpath to its source. Jest picks the CommonJS build, which has no worklets.
jest.mock('react-native-gesture-handler/ReanimatedSwipeable', () =>
  jest.requireActual('react-native-gesture-handler/src/components/ReanimatedSwipeable'),
);

// A non-UTC default exposes code that confuses local dates with UTC dates.
beforeEach(() => setTimeZone('Europe/Berlin'));

fc.configureGlobal({ seed: 20270309 });
