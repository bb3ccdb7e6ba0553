/** Packages that ship only ES modules, or untranspiled React Native code. */
const TRANSPILED = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  'standard-navigation',
  'expo',
  '@expo',
  'firebase/',
  '@firebase',
  '@bugsnag',
  'nanoid',
  'csv-stringify',
  'ics/',
];

const shared = {
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1', '^@domain/(.*)$': '<rootDir>/domain/$1' },
  modulePathIgnorePatterns: ['<rootDir>/.local', '<rootDir>/dist', '<rootDir>/dev/dist'],
};

const onNode = (displayName, folders) => ({
  ...shared,
  displayName,
  testMatch: folders.map((folder) => `<rootDir>/test/${folder}/**/*.test.ts`),
  transformIgnorePatterns: ['node_modules/(?!p-map)'],
});

const onPhone = (platform) => {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  return {
    ...shared,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/test/app/**/*.test.{ts,tsx}'],
    transform: { '\\.mjs$': preset.transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: [`node_modules/(?!${TRANSPILED.join('|')})`],
    setupFilesAfterEnv: ['<rootDir>/test/app/support/setup.ts'],
  };
};

module.exports = {
  testTimeout: 120_000,
  maxWorkers: 2,
  projects: [
    onNode('domain', ['domain']),
    onNode('server', ['server', 'rules']),
    onPhone('ios'),
    onPhone('android'),
  ],
};
