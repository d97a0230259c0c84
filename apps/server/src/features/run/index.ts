import type { Feature } from '#platform/feature.ts';
import { runRoutes } from './read-runs.ts';
import { reportLegRoute } from './report-leg.ts';

export { loadRun } from './read-runs.ts';

export const run: Feature = { routes: [...runRoutes, reportLegRoute] };
