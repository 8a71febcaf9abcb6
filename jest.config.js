const { availableParallelism } = require('node:os');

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

const configProject = {
  displayName: 'config',
  testEnvironment: 'node',
  roots: ['<rootDir>'],
  testMatch: ['<rootDir>/*.test.ts'],
  modulePathIgnorePatterns: ['<rootDir>/server'],
};

module.exports = {
  projects: [createProject('ios'), createProject('android'), configProject],
  maxWorkers: Math.min(availableParallelism(), 8),
  testTimeout: 60_000,
};
