import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { putFirstOnPath, root, step } from './run.js';

function packagesIn(lockfile) {
  const path = join(root, lockfile);
  return existsSync(path) ? JSON.parse(readFileSync(path, 'utf8')).packages : {};
}

function areInstalled() {
  const installed = packagesIn('node_modules/.package-lock.json');
  return Object.entries(packagesIn('package-lock.json'))
    .filter(([path, { optional }]) => path.includes('node_modules/') && !optional)
    .every(([path, { version }]) => installed[path] && installed[path].version === version);
}

export async function useDependencies() {
  if (!areInstalled()) {
    const install = ['npm', 'ci', '--include=dev', '--no-audit', '--no-fund'];
    await step('Installing dependencies (about a minute)', install);
  }
  putFirstOnPath(join(root, 'node_modules/.bin'));
}
