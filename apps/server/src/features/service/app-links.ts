import type { FastifyInstance } from 'fastify';
import type { Services } from '#platform/services.ts';

/** Android reads its list from the app's own config. */
const linkedPaths = ['/workshops/*', '/orders/*', '/jobs/*', '/tag/*'];

/** The files in which phones look up whether an app may open this server's links. */
export function serveAppLinks(app: FastifyInstance, { config }: Services): void {
  if (!config.phoneApp?.id) return;
  const { id, appleTeamId, androidCerts } = config.phoneApp;

  if (appleTeamId) {
    const components = linkedPaths.map((path) => ({ '/': path }));
    app.get('/.well-known/apple-app-site-association', () => ({
      applinks: { details: [{ appIDs: [`${appleTeamId}.${id}`], components }] },
    }));
  }
  if (androidCerts.length > 0) {
    app.get('/.well-known/assetlinks.json', () => [
      {
        relation: ['delegate_permission/common.handle_all_urls'],
        target: {
          namespace: 'android_app',
          package_name: id,
          sha256_cert_fingerprints: androidCerts,
        },
      },
    ]);
  }
}
