import { readFileSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { root } from '../setup/run.js';

/** Bundles our own code. The package's dependencies stay outside, each under its own licence. */
export async function bundleServer() {
  const { build } = await import('esbuild');
  const { dependencies } = JSON.parse(readFileSync(join(root, 'package.json'), 'utf8'));
  const outdir = join(root, 'apps/server/dist/cli');
  rmSync(outdir, { recursive: true, force: true });
  await build({
    absWorkingDir: root,
    entryPoints: {
      main: 'apps/server/src/cli/main.ts',
      // A thread and a process load these by name, from beside the bundle.
      'pdf-worker': 'apps/server/src/features/documents/pdf/pdf-worker.ts',
      'photo-worker': 'apps/server/src/features/photos/photo-worker.ts',
    },
    outdir,
    external: Object.keys(dependencies),
    bundle: true,
    splitting: true,
    format: 'esm',
    platform: 'node',
    target: 'node24',
  });
}
