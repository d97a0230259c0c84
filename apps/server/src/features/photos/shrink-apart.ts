import { execFile } from 'node:child_process';
import { extname } from 'node:path';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';

// Beside this file in the source, and an entry point of its own beside the bundle.
const script = fileURLToPath(new URL(`./photo-worker${extname(import.meta.url)}`, import.meta.url));

/** Like `shrink`, in a process of its own, so that the memory is never the server's. */
export async function shrinkApart(path: string, side: number): Promise<Uint8Array | undefined> {
  const { stdout } = await promisify(execFile)(process.execPath, [script, path, String(side)], {
    encoding: 'buffer',
    maxBuffer: Infinity,
    timeout: 60_000,
    killSignal: 'SIGKILL',
  });
  return stdout.length > 0 ? stdout : undefined;
}
