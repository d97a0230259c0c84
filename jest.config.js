export default {
  roots: ['packages/core/src', 'apps/server', 'scripts'],
  testMatch: ['**/*.test.ts'],
  extensionsToTreatAsEsm: ['.ts'],
  transform: { '\\.ts$': ['@swc/jest', { jsc: { target: 'esnext' } }] },
  globalSetup: './apps/server/test/global-setup.cjs',
  globalTeardown: './apps/server/test/global-teardown.cjs',
  testTimeout: 60_000,
};
