import type { Feature } from '#platform/feature.ts';
import { meRoutes } from './me.ts';

export { findOrCreateUser, findUser } from './users.ts';

export const accounts: Feature = { routes: meRoutes };
