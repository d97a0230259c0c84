export default {
  roots: ['packages/core/src', 'apps/server', 'scripts'],
  testMatch: ['**/*.test.ts'],
  // Node runs the files as it runs the server. Jest's sandbox would load the server anew for each.
  runner: 'jest-light-runner/child-process',
  transform: {},
  globalSetup: './apps/server/test/global-setup.cjs',
  globalTeardown: './apps/server/test/global-teardown.cjs',
  setupFilesAfterEnv: ['./apps/server/test/time-limit.js'],
};
