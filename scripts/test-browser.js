import { buildWebApp } from './build/web-app.js';
import { setUpCheckout } from './setup/checkout.js';
import { useChromium } from './setup/chromium.js';
import { handOver } from './setup/run.js';

await setUpCheckout();
await useChromium();
await buildWebApp();
await handOver(['playwright', 'test', ...process.argv.slice(2)]);
