import { buildWebApp } from './build/web-app.js';
import { runBikeRepair } from './setup/bike-repair.js';
import { setUpCheckout } from './setup/checkout.js';
import { stopAll } from './setup/run.js';

// A killed npm cannot pass its signal on.
const npm = process.ppid;
setInterval(() => process.ppid !== npm && stopAll(), 250).unref();

await setUpCheckout();
await buildWebApp();
await runBikeRepair(['demo', ...process.argv.slice(2)]);
