import type { Feature } from '#platform/feature.ts';
import { memberRoutes } from './members.ts';

export const team: Feature = { routes: memberRoutes };
