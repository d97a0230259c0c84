import type { Feature } from '#platform/feature.ts';
import { eraseExpired } from './erase-expired.ts';
import { releaseAbandonedJobs } from './release-jobs.ts';

export { countConcerns, findConcerns } from './concerns.ts';

export const maintenance: Feature = { jobs: [eraseExpired, releaseAbandonedJobs] };
