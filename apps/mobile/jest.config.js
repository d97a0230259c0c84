// SWC compiles React Native many times faster than the presets' Babel, which is most of a first run.
const compiled = (parser, platform) => [
  '@swc/jest',
  {
    swcrc: false,
    module: { type: 'commonjs', strictMode: false },
    jsc: {
      parser,
      // React Native's classes need their fields assigned, as its own Babel preset does it.
      target: 'es2021',
      assumptions: { setPublicClassFields: true },
      transform: {
        useDefineForClassFields: false,
        react: { runtime: 'automatic' },
        optimizer: { simplify: false, globals: { envs: { EXPO_OS: `'${platform}'` } } },
      },
    },
  },
];

const flow = { syntax: 'flow', jsx: true, components: true, enums: true, patternMatching: true };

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
    transform: {
      '\\.ts$': compiled({ syntax: 'typescript' }, platform),
      '\\.tsx$': compiled({ syntax: 'typescript', tsx: true }, platform),
      'node_modules/@?react-native/.*\\.js$': compiled({ ...flow, all: true }, platform),
      '\\.jsx?$': compiled({ syntax: 'ecmascript', jsx: true }, platform),
    },
    transformIgnorePatterns: preset.transformIgnorePatterns.map((pattern) =>
      pattern.replace('(?!(', '(?!(nanoid|'),
    ),
    setupFilesAfterEnv: ['<rootDir>/test/timers.js', '<rootDir>/test/setup.js'],
  };
};

module.exports = { projects: [project('ios'), project('android')], testTimeout: 120_000 };
