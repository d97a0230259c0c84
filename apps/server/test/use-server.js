import { startTestServer } from './test-server.js';

/** One server for a Jest file. Each test makes its own people, so their order does not matter. */
export function useServer(options) {
  const server = {};
  beforeAll(async () => Object.assign(server, await startTestServer(options)));
  afterEach(() => server.clock.reset());
  afterAll(() => server.stop());
  return server;
}
