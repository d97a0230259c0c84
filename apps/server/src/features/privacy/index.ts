import type { Feature } from '#platform/feature.ts';
import { deleteAccountRoute, eraseLateArrivals } from './delete-account.ts';
import { exportRoute } from './export-data.ts';

export const privacy: Feature = {
  routes: [exportRoute, deleteAccountRoute],
  jobs: [eraseLateArrivals],
};
