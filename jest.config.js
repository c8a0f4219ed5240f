const ESM_PACKAGES =
  'react-native|@react-native|expo|@expo|@react-navigation|standard-navigation|@gorhom|immer|react-redux|@hookform';

const MARKDOWN_TRANSFORM = { '\\.md$': '<rootDir>/tests/support/assetPathTransformer.js' };

const nodeProject = {
  testEnvironment: 'node',
  roots: [
    '<rootDir>/src',
    '<rootDir>/functions/src',
    '<rootDir>/dev',
    '<rootDir>/scripts',
    '<rootDir>/tests',
  ],
  transform: { '\\.[jt]s$': '@swc/jest', ...MARKDOWN_TRANSFORM },
  transformIgnorePatterns: ['/node_modules/(?!(jose|uuid)/)'],
};

function createNativeProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/src', '<rootDir>/tests'],
    testMatch: ['<rootDir>/src/**/*.test.tsx'],
    resolver: 'react-native-reanimated/jest/resolver',
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/tests/support/setUpNativeTests.ts'],
    transform: MARKDOWN_TRANSFORM,
    transformIgnorePatterns: [
      `/node_modules/(?!(${ESM_PACKAGES}))`,
      '/node_modules/react-native-reanimated/plugin/',
      '/node_modules/@react-native/babel-preset/',
    ],
  };
}

module.exports = {
  testTimeout: 90_000,
  workerIdleMemoryLimit: '1500MB',
  projects: [
    { ...nodeProject, displayName: 'unit', testMatch: ['**/*.test.ts', '!**/*.emulator.test.ts'] },
    createNativeProject('ios'),
    createNativeProject('android'),
    {
      ...nodeProject,
      displayName: 'emulator',
      testMatch: ['**/*.emulator.test.ts'],
      setupFiles: ['<rootDir>/tests/support/setUpEmulatorTests.ts'],
      // Selects the WebChannel transport, as on a phone. The emulator corrupts gRPC listen streams.
      moduleNameMapper: {
        '^@firebase/firestore$': '<rootDir>/node_modules/@firebase/firestore/dist/index.cjs.js',
      },
    },
  ],
};
