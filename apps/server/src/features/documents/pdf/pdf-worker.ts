import { on } from 'node:events';
import { constants, setPriority } from 'node:os';
import { parentPort } from 'node:worker_threads';
import { drawDocument, type Manuscript } from './draw-document.ts';

if (!parentPort) throw new Error('This file runs as a worker thread');

// Requests go first. Only on Linux does a thread have a priority of its own.
if (process.platform === 'linux') setPriority(constants.priority.PRIORITY_LOW);

for await (const [manuscript] of on(parentPort, 'message')) {
  parentPort.postMessage(await drawDocument(manuscript as Manuscript));
}
