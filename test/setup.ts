import AsyncStorage from '@react-native-async-storage/async-storage';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual<object>('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

// expo-router installs Reanimated's mock, with which the bottom sheet cannot render.
jest.mock('react-native-reanimated/mock', () =>
  jest.requireActual<object>('react-native-reanimated'),
);

// Metro resolves these two to their sources. Babel misses worklets in their CommonJS builds.
jest.mock('@gorhom/bottom-sheet', () => jest.requireActual<object>('@gorhom/bottom-sheet/src'));
jest.mock('react-native-gesture-handler/ReanimatedSwipeable', () =>
  jest.requireActual<object>('react-native-gesture-handler/src/components/ReanimatedSwipeable'),
);

// renderApp waits for the call of `hide`.
jest.mock('expo-splash-screen', () => ({ hide: jest.fn() }));

jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(() => Promise.resolve()),
  deactivateKeepAwake: jest.fn(() => Promise.resolve()),
}));

// The bottom sheet warns at each opening, because the test renderer has no native node handles.
const printWarning = console.warn;
console.warn = (...values: unknown[]) => {
  if (values[0] !== "Couldn't find the scrollable node handle id!") printWarning(...values);
};

beforeEach(() => AsyncStorage.clear());
