const ESM_PACKAGES = [
  'nanoid',
  '@exodus',
  '@sindresorhus',
  'd3-',
  'internmap',
  'uuid',
  'react-error-boundary',
];
const NATIVE_PACKAGES = [
  '@?react-native',
  '@?expo',
  '@react-navigation',
  'standard-navigation',
  'lucide-react-native',
  '@gorhom',
];

const sharedConfig = {
  transform: { '\\.(mjs|[jt]sx?)$': ['babel-jest', { presets: ['babel-preset-expo'] }] },
  setupFilesAfterEnv: ['<rootDir>/test/support/setUpJest.ts'],
  modulePathIgnorePatterns: ['/dist/_expo/'],
};

function transformPackages(packages) {
  return [`/node_modules/(?!${packages.join('|')})`];
}

module.exports = {
  // Sized for a cold cache on two cores.
  testTimeout: 180_000,
  projects: [
    {
      ...sharedConfig,
      displayName: 'node',
      testMatch: ['<rootDir>/test/{domain,db,build}/**/*.test.ts'],
      transformIgnorePatterns: transformPackages([...ESM_PACKAGES, 'expo/virtual']),
    },
    {
      ...sharedConfig,
      displayName: 'components',
      preset: 'jest-expo',
      testMatch: ['<rootDir>/test/components/**/*.test.tsx'],
      setupFiles: ['<rootDir>/test/components/setUpEnvironment.ts'],
      transformIgnorePatterns: transformPackages([...ESM_PACKAGES, ...NATIVE_PACKAGES]),
    },
  ],
};
