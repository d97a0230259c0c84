import type { Feature } from '#platform/feature.ts';
import { postcodeRoutes } from './postcodes.ts';
import { savedAddressRoutes } from './saved-addresses.ts';

export { withDistance } from './distance.ts';
export { placeAddress } from './place-address.ts';
export { findPostcode, loadBundledPostcodes } from './postcodes.ts';
export { findSavedAddress } from './saved-addresses.ts';

export const places: Feature = { routes: [...postcodeRoutes, ...savedAddressRoutes] };
