const expoPreset = require('jest-expo/jest-preset');

process.env.TZ = 'Europe/Berlin';

const sharedOptions = { modulePathIgnorePatterns: ['<rootDir>/dev/dist'] };

module.exports = {
  maxWorkers: '100%',
  testTimeout: 120_000,
  workerIdleMemoryLimit: '2GB',
  projects: [
    {
      ...sharedOptions,
      displayName: 'unit',
      testMatch: ['**/*.test.ts'],
      testPathIgnorePatterns: ['/node_modules/', '/src/adapters/'],
      testEnvironment: '<rootDir>/test/setup/unitEnvironment.js',
    },
    {
      ...sharedOptions,
      displayName: 'native',
      preset: 'jest-expo',
      testMatch: ['**/*.test.tsx', '**/src/adapters/**/*.test.ts'],
      testEnvironment: '<rootDir>/test/setup/nativeEnvironment.js',
      resolver: 'react-native-worklets/jest/resolver.js',
      setupFiles: [
        'react-native-gesture-handler/jestSetup',
        '@shopify/react-native-skia/jestSetup',
      ],
      setupFilesAfterEnv: ['<rootDir>/test/setup/nativeMocks.ts'],
      moduleNameMapper: {
        '^lucide-react-native/icons/(.*)$':
          '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
      },
      transformIgnorePatterns: [
        '/node_modules/(?!react-native|@react-native|expo|@expo|@shopify|standard-navigation)',
        ...expoPreset.transformIgnorePatterns.slice(1),
      ],
    },
  ],
};
