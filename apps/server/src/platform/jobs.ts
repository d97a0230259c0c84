import { Logger, parseCronItems, run, runOnce, type RunnerOptions } from 'graphile-worker';
import { query, sql } from './database/query.ts';
import type { Services } from './services.ts';

export interface Job<Payload = undefined> {
  name: string;
  /** A crontab pattern, for a sweep that runs by itself. */
  schedule?: string;
  maxAttempts?: number;
  run(services: Services, payload: Payload): Promise<void>;
}

/** Commits with the surrounding transaction, or not at all. */
export async function enqueue<Payload>(
  { db }: Services,
  job: Job<Payload>,
  payload: Payload,
  runAt?: Date,
): Promise<void> {
  await query(
    db,
    sql`select from graphile_worker.add_job(${job.name}, ${JSON.stringify(payload ?? {})},
      run_at => ${runAt ?? null}, max_attempts => ${job.maxAttempts ?? null})`,
  );
}

export const workerLogger = (log: Services['log']) =>
  new Logger(() => (level, message) => {
    if (level === 'error') log.error(message);
  });

function optionsFor(services: Services, jobs: readonly Job<never>[]): RunnerOptions {
  return {
    connectionString: services.config.databaseUrl,
    logger: workerLogger(services.log),
    concurrency: 4,
    noHandleSignals: true,
    taskList: Object.fromEntries(
      jobs.map((job) => [job.name, (payload: unknown) => job.run(services, payload as never)]),
    ),
  };
}

export function startWorker(services: Services, jobs: readonly Job<never>[]) {
  const sweeps = jobs.flatMap(({ name, schedule }) =>
    // A failed sweep is not retried: the next one does its work.
    schedule ? [{ task: name, match: schedule, options: { maxAttempts: 1 } }] : [],
  );
  return run({ ...optionsFor(services, jobs), parsedCronItems: parseCronItems(sweeps) });
}

export const runDueJobs = (services: Services, jobs: readonly Job<never>[]): Promise<void> =>
  runOnce({ ...optionsFor(services, jobs), concurrency: 1 });
