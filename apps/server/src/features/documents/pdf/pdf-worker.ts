import { on } from 'node:events';
import { setPriority } from 'node:os';
import { parentPort } from 'node:worker_threads';
import { drawDocument, type Manuscript } from './draw-document.ts';

if (!parentPort) throw new Error('This file runs as a worker thread');

// Requests go first, though a lower priority would starve PDFs on a busy machine.
// Only on Linux does a thread have a priority of its own.
if (process.platform === 'linux') setPriority(5);

for await (const [manuscript] of on(parentPort, 'message')) {
  parentPort.postMessage(await drawDocument(manuscript as Manuscript));
}
