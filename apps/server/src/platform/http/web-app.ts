import { problems } from '@bike-repair/core/messages/problems';
import { refuse } from '@bike-repair/core/problem';
import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { paths } from '../paths.ts';

const notAPage = /^\/(api|postcodes|_expo|assets)\//;
const namedByContent = /[.-][0-9a-f]{32}[.@][^/]+$/;

function cachingOf(path: string): string {
  if (namedByContent.test(path)) return 'public, max-age=31536000, immutable';
  return /\.(woff2|png|ico)$/.test(path) ? 'public, max-age=86400' : 'no-cache';
}

/** Serves the built app. Any other path is one of its screens, and gets its page. */
export async function serveWebApp(app: FastifyInstance): Promise<void> {
  await app.register(fastifyStatic, {
    root: paths.webApp,
    suppressWarning: true,
    preCompressed: true,
    // npm gives every packed file one date, so size and date cannot tell two releases apart.
    etag: false,
    lastModified: false,
    setHeaders: (reply, path) => void reply.header('cache-control', cachingOf(path)),
  });
  app.setNotFoundHandler((request, reply) => {
    const wantsPage = request.method === 'GET' && request.headers.accept?.includes('text/html');
    if (!wantsPage || notAPage.test(request.url)) refuse(problems.notFound);
    return reply.sendFile('index.html');
  });
}
