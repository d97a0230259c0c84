import { once } from 'node:events';
import { extname } from 'node:path';
import { Worker } from 'node:worker_threads';
import type { Manuscript } from './draw-document.ts';

// Beside this file in the source, and an entry point of its own beside the bundle.
const script = new URL(`./pdf-worker${extname(import.meta.url)}`, import.meta.url);
const resourceLimits = { maxOldGenerationSizeMb: 64, maxYoungGenerationSizeMb: 4 };
const idleMs = 30_000;

let worker: Worker | undefined;
let idleTimer: NodeJS.Timeout | undefined;

function stopWorker(): void {
  void worker?.terminate();
  worker = undefined;
}

/** Draws on a thread that starts on demand and ends when idle. It takes one call at a time. */
export async function renderPdf(manuscript: Manuscript): Promise<Uint8Array> {
  clearTimeout(idleTimer);
  worker ??= new Worker(script, { resourceLimits });
  worker.postMessage(manuscript);
  try {
    const [bytes] = (await once(worker, 'message')) as [Uint8Array];
    worker.unref();
    idleTimer = setTimeout(stopWorker, idleMs).unref();
    return bytes;
  } catch (error) {
    stopWorker();
    throw error;
  }
}
