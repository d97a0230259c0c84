import type { Feature } from '#platform/feature.ts';
import { bookOrderRoute } from './book-order.ts';

export const booking: Feature = { routes: [bookOrderRoute] };
