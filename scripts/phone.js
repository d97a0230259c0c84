import { networkInterfaces } from 'node:os';
import { parseArgs } from 'node:util';
import { app } from './build/expo.js';
import { buildWebApp } from './build/web-app.js';
import { runBikeRepair } from './setup/bike-repair.js';
import { setUpCheckout } from './setup/checkout.js';
import { fail, handOver } from './setup/run.js';

const onLocalNetwork = Object.values(networkInterfaces())
  .flat()
  .find(({ family, internal }) => family === 'IPv4' && !internal);

const text = { type: 'string' };
const { values } = parseArgs({ options: { host: text, port: text, data: text } });
const { host = onLocalNetwork?.address, port = '3000', data } = values;
if (!host) fail('No network was found. Join the same Wi-Fi as the phone, or give --host.');

await setUpCheckout();
await buildWebApp();
console.log(`Anyone who can reach ${host} can use this demo. Scan the code below with Expo Go.`);
await Promise.all([
  runBikeRepair(['demo', '--host', host, '--port', port, ...(data ? ['--data', data] : [])], {
    input: 'ignore',
  }),
  handOver(['expo', 'start', '--go'], {
    cwd: app,
    env: {
      EXPO_NO_TELEMETRY: '1',
      EXPO_PUBLIC_API_URL: `http://${host}:${port}`,
      REACT_NATIVE_PACKAGER_HOSTNAME: host,
    },
  }),
]);
