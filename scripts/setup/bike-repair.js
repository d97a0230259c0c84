import { join } from 'node:path';
import { isCheckout } from './fetch-tool.js';
import { handOver, root } from './run.js';

// Node runs TypeScript as it is, but not under node_modules, so the package ships a bundle.
const main = join(root, 'apps/server', isCheckout ? 'src/cli/main.ts' : 'dist/cli/main.js');

/** The channel tells the server when we are gone, even if we were killed. */
export const runBikeRepair = (args, { input = 'inherit' } = {}) =>
  handOver(['node', main, ...args], {
    cwd: process.cwd(),
    stdio: [input, 'inherit', 'inherit', 'ipc'],
  });
