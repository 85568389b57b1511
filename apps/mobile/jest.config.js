const PUBLISHED_UNCOMPILED = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@gorhom',
  '@shopify/flash-list',
  'uuid',
  'immer',
];

const project = platform => ({
  preset: `jest-expo/${platform}`,
  roots: ['<rootDir>/src'],
  setupFilesAfterEnv: ['<rootDir>/jest.setup.ts'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
  transformIgnorePatterns: [`/node_modules/(?!${PUBLISHED_UNCOMPILED.join('|')})`],
});

module.exports = {
  projects: ['ios', 'android'].map(project),
  testTimeout: 60_000,
};
