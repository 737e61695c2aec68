const expoPreset = require('jest-expo/jest-preset');

// The bottom sheet contains worklets, which Babel must transform.
const transformIgnorePatterns = expoPreset.transformIgnorePatterns.map((pattern) =>
  pattern.replace('|react-native|', '|react-native|@gorhom/bottom-sheet|'),
);

const logicProject = {
  displayName: 'logic',
  testMatch: ['<rootDir>/test/**/*.test.ts'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
};

const platformProjects = ['ios', 'android'].map((platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/test/**/*.test.tsx'],
  resolver: 'react-native-worklets/jest/resolver',
  transformIgnorePatterns,
  setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
}));

module.exports = {
  // Routes are transformed inside the first test of a file, which is slow on a cold cache.
  testTimeout: 180_000,
  // The default leaves one core idle, which is half of a two-core machine.
  maxWorkers: '100%',
  projects: [logicProject, ...platformProjects],
};
