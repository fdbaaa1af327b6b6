// Packages that ship only as ES modules or as untranspiled source.
const TRANSFORMED_PACKAGES = [
  '@?react-native',
  '@?expo',
  '@shopify',
  'd3-',
  'internmap',
  'kdbush',
  'lucide-react-native',
  'sonner-native',
  'standard-navigation',
  'supercluster',
  'uuid',
];

// The fake phone is far from the trips in the tests, so that a use of its zone shows.
process.env.TZ = 'America/New_York';

function createProject(platform, testPattern) {
  return {
    preset: `jest-expo/${platform}`,
    displayName: platform,
    roots: ['<rootDir>/src', '<rootDir>/dev'],
    testMatch: [testPattern],
    testEnvironment: '<rootDir>/dev/jest/environment.js',
    setupFilesAfterEnv: ['@shopify/react-native-skia/jestSetup.js', '<rootDir>/dev/jest/setup.ts'],
    resolver: 'react-native-worklets/jest/resolver',
    moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1', '^@dev/(.*)$': '<rootDir>/dev/$1' },
    transform: { '\\.mjs$': 'babel-jest' },
    transformIgnorePatterns: [
      `/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`,
      '/node_modules/@react-native/babel-preset/',
    ],
  };
}

module.exports = {
  projects: [
    createProject('ios', '**/*.test.ts?(x)'),
    createProject('android', '**/acceptance.test.tsx'),
  ],
  globalSetup: '<rootDir>/dev/jest/globalSetup.ts',
  globalTeardown: '<rootDir>/dev/jest/globalTeardown.ts',
  testTimeout: 120_000,
  workerIdleMemoryLimit: '1500MB',
};
