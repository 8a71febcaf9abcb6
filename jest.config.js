const UNTRANSPILED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@shopify/flash-list',
  '@gorhom',
  'supercluster',
  'kdbush',
];

function createProject(platform) {
  return {
    preset: `jest-expo/${platform}`,
    displayName: platform,
    roots: ['<rootDir>/src', '<rootDir>/dev', '<rootDir>/testing'],
    setupFilesAfterEnv: ['<rootDir>/testing/setup.ts'],
    moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1', '^testing/(.*)$': '<rootDir>/testing/$1' },
    transformIgnorePatterns: [`/node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')}))`],
  };
}

module.exports = { projects: ['ios', 'android'].map(createProject), testTimeout: 60_000 };
