import { existsSync, readFileSync } from 'node:fs';
import { getMe, redeemCode, requestCode } from '@bike-repair/core/contract/accounts';
import { bikeRepair, eventually, productionEnvironment, useFolder } from '#test/cli.js';
import { clientFor } from '#test/client.js';

const inFolder = useFolder();
const data = () => ['--data', inFolder('data')];
const lockFile = () => inFolder('data/postgres/cluster/postmaster.pid');
const killPostgres = () => process.kill(parseInt(readFileSync(lockFile(), 'utf8')), 'SIGKILL');

let demo;
let token;
async function startDemo() {
  demo = bikeRepair(['demo', '--port', '0', ...data()]);
  [demo.url] = await demo.says(/http:\/\/127\.0\.0\.1:\d+/);
}
const whoAmI = async () => (await clientFor(demo.url, token).send(getMe)).body.email;

beforeAll(async () => {
  await startDemo();
  const [stranger, email] = [clientFor(demo.url), 'new@example.com'];
  await stranger.call(requestCode, { body: { email } });
  const [, code] = await demo.says(/new@example\.com.*code (\d{6})/);
  ({ token } = await stranger.call(redeemCode, { body: { email, code } }));
});
afterAll(() => demo.stop());

test('a taken port and a folder in use each get one line', async () => {
  const { port } = new URL(demo.url);
  const [onPort, onFolder] = await Promise.all([
    bikeRepair(['demo', '--port', port, '--data', inFolder('other')]).ended,
    bikeRepair(['demo', '--port', '0', ...data()]).ended,
  ]);
  expect(onPort).toEqual({ code: 1, output: expect.stringMatching(/^Port \d+ is already.*\n$/) });
  expect(onFolder).toEqual({ code: 1, output: expect.stringMatching(/^Another bike-rep.*\n$/) });
  expect(await whoAmI()).toBe('new@example.com');
});

test('SIGTERM stops PostgreSQL too, the data is kept, and serve will not open it', async () => {
  expect((await demo.stop()).code).toBe(0);
  expect(existsSync(lockFile())).toBe(false);

  const serve = await bikeRepair(['serve', '--port', '0', ...data()], productionEnvironment())
    .ended;
  expect(serve).toEqual({ code: 1, output: expect.stringContaining("the demo's data") });

  await startDemo();
  expect(await whoAmI()).toBe('new@example.com');
});

test('it starts again after it and its PostgreSQL were killed', async () => {
  killPostgres();
  await demo.stop('SIGKILL');
  await startDemo();
  expect(await whoAmI()).toBe('new@example.com');
});

test('it brings back a PostgreSQL that was killed under it', async () => {
  killPostgres();
  await eventually(async () => !(await fetch(`${demo.url}/readyz`)).ok);
  await eventually(async () => (await fetch(`${demo.url}/readyz`)).ok);
  expect(await eventually(whoAmI)).toBe('new@example.com');
});
