import type { Feature } from '#platform/feature.ts';
import { bookkeepingRoute } from './export-bookkeeping.ts';
import { figuresRoute } from './get-figures.ts';

export const figures: Feature = { routes: [figuresRoute, bookkeepingRoute] };
