import type { Feature } from '#platform/feature.ts';
import { priceRoutes } from './prices.ts';

export const priceList: Feature = { routes: priceRoutes };
