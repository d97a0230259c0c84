import { problems } from '@bike-repair/core/messages/problems';
import { Refusal, refuse } from '@bike-repair/core/problem';
import type { FastifyInstance } from 'fastify';
import { createProbe } from '../database/outage.ts';

const suspiciousAfterMs = 1000;

/** `/healthz` says that the process is alive, and `/readyz` that it reaches its database. */
export function serveHealth(app: FastifyInstance, databaseUrl: string): void {
  const isDatabaseUp = createProbe(databaseUrl);
  app.get('/healthz', () => ({ status: 'ok' }));
  app.get('/readyz', async () =>
    (await isDatabaseUp()) ? { status: 'ok' } : refuse(problems.unavailable),
  );

  // A database that hangs raises no error, so a request that takes long has it looked at.
  app.addHook('onRequest', (request, reply, done) => {
    if (request.routeOptions.config.endpoint) {
      const watch = setInterval(() => {
        void isDatabaseUp().then((up) => {
          if (!up && !reply.raw.headersSent) void reply.send(new Refusal(problems.unavailable));
        });
      }, suspiciousAfterMs).unref();
      reply.raw.once('close', () => clearInterval(watch));
    }
    done();
  });
}
