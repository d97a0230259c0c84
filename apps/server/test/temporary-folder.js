import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

// Its input closes even if we are killed. A PostgreSQL in the folder then needs a moment to stop.
const removeWhenTold = 'read -r _ || sleep 3; rm -rf "$0"';

/** A folder that is removed on request, or when this process ends, however it ends. */
export async function temporaryFolder(name) {
  const path = await mkdtemp(join(tmpdir(), `bike-repair-${name}-`));
  const remover = spawn('/bin/sh', ['-c', removeWhenTold, path], {
    detached: true,
    stdio: ['pipe', 'ignore', 'ignore'],
  });
  const removed = once(remover, 'exit');
  async function remove() {
    remover.stdin.end('\n');
    await removed;
  }
  return { path, remove };
}
