import 'react-native-gesture-handler/jestSetup';

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock('react-native-reanimated', () => jest.requireActual('react-native-reanimated/mock'));

// A non-UTC default exposes code that confuses local dates with UTC dates.
beforeEach(() => setTimeZone('Europe/Berlin'));
