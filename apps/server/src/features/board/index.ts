import type { Feature } from '#platform/feature.ts';
import { acceptAndScheduleRoute } from './accept-and-schedule.ts';
import { findJobRoutes } from './find-jobs.ts';

export const board: Feature = { routes: [...findJobRoutes, acceptAndScheduleRoute] };
