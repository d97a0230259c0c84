import { on } from 'node:events';
import { parentPort } from 'node:worker_threads';
import { drawDocument, type Manuscript } from './draw-document.ts';

if (!parentPort) throw new Error('This file runs as a worker thread');

for await (const [manuscript] of on(parentPort, 'message')) {
  parentPort.postMessage(await drawDocument(manuscript as Manuscript));
}
