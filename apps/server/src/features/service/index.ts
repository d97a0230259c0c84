import { getService } from '@bike-repair/core/contract/service';
import type { Feature } from '#platform/feature.ts';
import { route } from '#platform/http/route.ts';

export const service: Feature = {
  routes: [
    route(getService, ({ config: { demo, mapTiles, monitoringUrl, legal } }) => ({
      demo,
      mapTiles,
      monitoringUrl,
      legal,
    })),
  ],
  plugin(app) {
    app.get('/healthz', () => ({ status: 'ok' }));
  },
};
