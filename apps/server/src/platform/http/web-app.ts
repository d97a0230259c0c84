import { problems } from '@bike-repair/core/messages/problems';
import { refuse } from '@bike-repair/core/problem';
import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { paths } from '../paths.ts';

const notAPage = /^\/(api|postcodes|_expo|assets)\//;

/** Serves the built app. Any other path is one of its screens, and gets its page. */
export async function serveWebApp(app: FastifyInstance): Promise<void> {
  await app.register(fastifyStatic, { root: paths.webApp, suppressWarning: true });
  app.setNotFoundHandler((request, reply) => {
    const wantsPage = request.method === 'GET' && request.headers.accept?.includes('text/html');
    if (!wantsPage || notAPage.test(request.url)) refuse(problems.notFound);
    return reply.sendFile('index.html');
  });
}
