import type { Feature } from '#platform/feature.ts';
import { damageRoutes } from './damage-reports.ts';
import { incidentReadRoutes } from './read-incidents.ts';
import { settleRoute } from './refused-handovers.ts';

export { hasRefusedPickup, raiseRefusedHandover } from './refused-handovers.ts';

export const incidents: Feature = { routes: [...incidentReadRoutes, ...damageRoutes, settleRoute] };
