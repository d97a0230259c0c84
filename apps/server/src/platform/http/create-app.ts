import { limits } from '@bike-repair/core/limits';
import fastify, {
  LogController,
  type FastifyBaseLogger,
  type FastifyInstance,
  type FastifyReply,
  type FastifyRequest,
} from 'fastify';
import { createAuthenticator } from '../auth/sessions.ts';
import type { Feature } from '../feature.ts';
import type { Services } from '../services.ts';
import { serveOpenApi } from './openapi.ts';
import { problemFor } from './problems.ts';
import { languageOf, sendAnswer, serveRoute } from './serve-route.ts';
import { serveWebApp } from './web-app.ts';

function sendProblem(error: unknown, request: FastifyRequest, reply: FastifyReply): void {
  const body = problemFor(error, request, languageOf(request));
  void sendAnswer(reply, { status: body.status, body: JSON.stringify(body) });
}

/** Takes a request without a body as `{}`, whatever its headers say. */
function acceptEmptyJson(app: FastifyInstance): void {
  const parse = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser('application/json', { parseAs: 'string' }, (request, body, done) => {
    void parse(request, body === '' ? '{}' : body.toString(), done);
  });
}

function acceptAnyBytes(app: FastifyInstance): void {
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('*', { parseAs: 'buffer' }, (_, bytes, done) => done(null, bytes));
}

export async function createApp(services: Services, features: readonly Feature[]) {
  const loggerInstance: FastifyBaseLogger = services.log;
  const app = fastify({
    loggerInstance,
    logController: new LogController({ disableRequestLogging: true }),
    bodyLimit: limits.jsonBodyBytes,
    frameworkErrors: sendProblem,
  });
  app.decorateRequest('caller');
  app.setErrorHandler(sendProblem);
  acceptEmptyJson(app);
  await serveOpenApi(app);
  await serveWebApp(app);

  const authenticate = createAuthenticator(services);
  const routes = features.flatMap(({ routes = [], demoRoutes = [] }) =>
    services.config.demo ? [...routes, ...demoRoutes] : routes,
  );
  for (const route of routes) {
    void app.register((scope, _, done) => {
      if (route.endpoint.upload) acceptAnyBytes(scope);
      serveRoute(scope, services, authenticate, route);
      done();
    });
  }
  for (const { plugin } of features) {
    if (plugin) void app.register(async (scope) => plugin(scope, services));
  }
  return app;
}
