import { defineConfig } from '@playwright/test';

export default defineConfig({
  testDir: 'e2e',
  // More states of screens that are checked already. They are there to be looked at.
  testIgnore: process.env.SCREENSHOTS ? [] : ['**/screens/more/**'],
  globalSetup: './e2e/support/global-setup.js',
  fullyParallel: true,
  forbidOnly: true,
  workers: 2,
  // A test that needed its second try is listed as flaky.
  retries: process.env.CI ? 1 : 0,
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: {
    actionTimeout: 20_000,
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH,
      args: [
        // Nothing but our own servers can be reached.
        '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1',
        '--no-proxy-server',
        '--disable-background-networking',
        '--disable-component-update',
        '--disable-quic',
        // A page lives for seconds here, too short to earn back optimising and frequent collecting.
        '--js-flags=--max-opt=1 --min-semi-space-size=32',
      ],
    },
  },
});
