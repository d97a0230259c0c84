import type { Feature } from '#platform/feature.ts';
import { bookOrderRoute } from './book-order.ts';
import { pickupWindowsRoute } from './pickup-windows.ts';

export const booking: Feature = { routes: [bookOrderRoute, pickupWindowsRoute] };
