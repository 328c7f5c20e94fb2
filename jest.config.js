const { availableParallelism } = require('node:os');

const sharedOptions = {
  roots: ['bench', 'content', 'dev', 'scripts', 'src'].map((directory) => `<rootDir>/${directory}`),
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1', '^@dev/(.*)$': '<rootDir>/dev/$1' },
  setupFilesAfterEnv: ['<rootDir>/dev/testing/setupCleanup.ts'],
  testEnvironmentOptions: { globalsCleanup: 'off' },
};

function createPhoneProject(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  const [untransformedPackages, ...otherIgnorePatterns] = preset.transformIgnorePatterns;
  return {
    ...sharedOptions,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/src/**/*.test.ts?(x)'],
    // The node project runs these.
    testPathIgnorePatterns: ['<rootDir>/src/(api|data|quran)/.*\\.ts$', '\\.node\\.test\\.ts$'],
    resolver: 'react-native-reanimated/jest/resolver',
    setupFiles: ['react-native-gesture-handler/jestSetup', '@shopify/flash-list/jestSetup'],
    setupFilesAfterEnv: [
      ...sharedOptions.setupFilesAfterEnv,
      '<rootDir>/dev/testing/setupPhone.ts',
    ],
    moduleNameMapper: {
      ...sharedOptions.moduleNameMapper,
      '^lucide-react-native/icons/(.*)$':
        '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
    },
    transformIgnorePatterns: [
      untransformedPackages.replace('(?!(', '(?!(@shopify/flash-list|'),
      ...otherIgnorePatterns,
    ],
  };
}

module.exports = {
  // With an empty cache, the first test that renders a route also compiles the app.
  testTimeout: 180_000,
  // The default leaves one core idle, which is half of a two-core machine.
  maxWorkers: Math.min(availableParallelism(), 8),
  projects: [
    {
      ...sharedOptions,
      displayName: 'node',
      testMatch: [
        '<rootDir>/(bench|content|dev|scripts)/**/*.test.ts',
        '<rootDir>/src/(api|data|quran)/**/*.test.ts',
        '<rootDir>/src/**/*.node.test.ts',
      ],
      transform: { '\\.tsx?$': '<rootDir>/dev/testing/transformTypeScript.js' },
    },
    createPhoneProject('ios'),
    createPhoneProject('android'),
  ],
};
