import AsyncStorage from '@react-native-async-storage/async-storage';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual<object>('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

// expo-router installs Reanimated's mock, with which the bottom sheet cannot render.
jest.mock('react-native-reanimated/mock', () =>
  jest.requireActual<object>('react-native-reanimated'),
);

// In the compiled module, only some of the gesture callbacks become worklets.
jest.mock('react-native-gesture-handler/ReanimatedSwipeable', () =>
  jest.requireActual<object>('react-native-gesture-handler/src/components/ReanimatedSwipeable'),
);

beforeEach(() => AsyncStorage.clear());
