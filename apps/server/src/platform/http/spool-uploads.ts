import { createHash, randomUUID } from 'node:crypto';
import { open, rm, type FileHandle } from 'node:fs/promises';
import type { IncomingMessage } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { finished } from 'node:stream';
import { problems } from '@bike-repair/core/messages/problems';
import { refuse } from '@bike-repair/core/problem';
import { errorCodes, type FastifyInstance } from 'fastify';

/** Returns the digest of what was written. */
async function copyBody(request: IncomingMessage, file: FileHandle, maxBytes: number) {
  const hash = createHash('sha256');
  let size = 0;
  for await (const chunk of request.iterator({ destroyOnReturn: false })) {
    const bytes = chunk as Buffer;
    size += bytes.length;
    if (size > maxBytes) throw new errorCodes.FST_ERR_CTP_BODY_TOO_LARGE();
    hash.update(bytes);
    await file.appendFile(bytes);
  }
  return hash.digest('hex');
}

/** Keeps each body in a temporary file until it is answered, so many uploads take little memory. */
export function spoolUploads(app: FastifyInstance, maxBytes: number): void {
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('*', (_request, _payload, done) => done(null));

  app.addHook('preHandler', async (request, reply) => {
    if (Number(request.headers['content-length']) > maxBytes) {
      throw new errorCodes.FST_ERR_CTP_BODY_TOO_LARGE();
    }
    const path = join(tmpdir(), `bike-repair-upload-${randomUUID()}`);
    const file = await open(path, 'wx', 0o600);
    finished(reply.raw, () => {
      rm(path).catch((err: unknown) => request.log.error({ err }, 'An upload was left on disk'));
    });
    try {
      const digest = await copyBody(request.raw, file, maxBytes);
      // An idempotency key's fingerprint is taken of the body's JSON.
      request.body = { path, toJSON: () => digest };
    } catch (error) {
      if (request.raw.readableAborted) refuse(problems.unreadableRequest);
      // A client that cannot finish sending may never read the refusal.
      request.raw.resume();
      throw error;
    } finally {
      await file.close();
    }
  });
}
