const project = (platform) => {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  return {
    preset: `jest-expo/${platform}`,
    displayName: platform,
    rootDir: __dirname,
    testMatch: ['<rootDir>/src/**/*.test.{ts,tsx}'],
    moduleNameMapper: {
      '^@/(.*)': '<rootDir>/src/$1',
      '^@test/(.*)': '<rootDir>/test/$1',
      '^lucide-react-native/icons/(.*)':
        '<rootDir>/../../node_modules/lucide-react-native/dist/cjs/icons/$1.js',
    },
    transformIgnorePatterns: preset.transformIgnorePatterns.map((pattern) =>
      pattern.replace('(?!(', '(?!(nanoid|'),
    ),
    setupFilesAfterEnv: ['<rootDir>/test/setup.js'],
  };
};

module.exports = { projects: [project('ios'), project('android')], testTimeout: 120_000 };
