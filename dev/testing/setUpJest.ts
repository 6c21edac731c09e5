import { failOnConsoleOutput } from './failOnConsoleOutput';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);

failOnConsoleOutput();

// Fake timers make debounces, retries and expiry deterministic.
beforeEach(() => jest.useFakeTimers());
