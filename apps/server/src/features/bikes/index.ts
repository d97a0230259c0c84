import type { Feature } from '#platform/feature.ts';
import { savedBikeRoutes } from './saved-bikes.ts';
import { serviceHistoryRoute } from './service-history.ts';

export { ownBike, type SavedBike } from './saved-bikes.ts';

export const bikes: Feature = { routes: [...savedBikeRoutes, serviceHistoryRoute] };
