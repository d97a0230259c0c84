import type { Feature } from '#platform/feature.ts';
import { savedBikeRoutes } from './saved-bikes.ts';
import { serviceHistoryRoute } from './service-history.ts';

export { findOwnBike } from './saved-bikes.ts';

export const bikes: Feature = { routes: [...savedBikeRoutes, serviceHistoryRoute] };
