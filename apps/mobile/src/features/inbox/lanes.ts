import type { JobCard } from '@bike-repair/core/contract/board';
import { matcherFor } from '@bike-repair/core/rules/job-search';
import type { Wait } from '@bike-repair/core/rules/waiting-for';

export const laneNames = ['new', 'fetch', 'quote', 'customer', 'repair', 'return'] as const;
export type LaneName = (typeof laneNames)[number];

export interface Lane {
  name: LaneName;
  jobs: JobCard[];
}

const laneOfWait: Record<Wait, LaneName | undefined> = {
  acceptance: 'new',
  pickup_time: 'fetch',
  pickup: 'fetch',
  arrival: 'fetch',
  quote: 'quote',
  dropoff: 'customer',
  answer: 'customer',
  return_choice: 'customer',
  return_fee: 'customer',
  collection: 'customer',
  repair: 'repair',
  release: 'return',
  return_time: 'return',
  dispatch: 'return',
  delivery: 'return',
  nothing: undefined,
};

const laneOf = (job: JobCard) => (job.needsNewQuote ? 'quote' : laneOfWait[job.waitingFor]);

/** The jobs that a search finds, by who is waited for. */
export function lanesOf(jobs: readonly JobCard[], search: string): Lane[] {
  const matches = matcherFor(search);
  const found = jobs.filter((job) =>
    matches([job.number, job.customerName, job.customerPhone, job.bikeLabel, job.bikeBrand]),
  );
  return laneNames.map((name) => ({ name, jobs: found.filter((job) => laneOf(job) === name) }));
}

const deskWork: readonly Wait[] = ['acceptance', 'pickup_time', 'quote', 'release', 'return_time'];

/** Whether the job stands still until someone at the workshop decides something. */
export const needsDecision = (job: JobCard) =>
  job.needsNewQuote || deskWork.includes(job.waitingFor);
