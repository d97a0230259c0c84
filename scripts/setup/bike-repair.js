import { join } from 'node:path';
import { isCheckout } from './fetch-tool.js';
import { handOver, root } from './run.js';

// Node runs TypeScript as it is, but not under node_modules, so the package ships a bundle.
const mainOf = (bundled) =>
  join(root, 'apps/server', bundled ? 'dist/cli/main.js' : 'src/cli/main.ts');

// Left to themselves, V8 and glibc hold on to twice the memory that a busy server needs.
const heapLimits = ['--max-semi-space-size=8', '--max-old-space-size=512'];
const allocator = { MALLOC_ARENA_MAX: '2', MALLOC_MMAP_THRESHOLD_: '131072' };

/** The channel tells the server when we are gone, even if we were killed. */
export const runBikeRepair = (args, { input = 'inherit', bundled = !isCheckout } = {}) =>
  handOver(['node', ...heapLimits, mainOf(bundled), ...args], {
    env: allocator,
    cwd: process.cwd(),
    stdio: [input, 'inherit', 'inherit', 'ipc'],
  });
