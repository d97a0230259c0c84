import { getService } from '@bike-repair/core/contract/service';
import type { Feature } from '#platform/feature.ts';
import { route } from '#platform/http/route.ts';

export const service: Feature = {
  routes: [route(getService, ({ config }) => ({ demo: config.demo }))],
  plugin(app) {
    app.get('/healthz', () => ({ status: 'ok' }));
  },
};
