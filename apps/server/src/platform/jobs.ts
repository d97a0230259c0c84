import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import {
  Logger,
  parseCronItems,
  run,
  runOnce,
  type Runner,
  type RunnerOptions,
} from 'graphile-worker';
import { isOutage } from './database/outage.ts';
import { query, sql, write } from './database/query.ts';
import type { Services } from './services.ts';

export interface Job<Payload = undefined> {
  name: string;
  /** A crontab pattern, for a sweep that runs by itself. */
  schedule?: string;
  /** For a sweep too frequent to be queued. Every worker runs it, so it must bear company. */
  everyMs?: number;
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
  await write(
    db,
    sql`select from graphile_worker.add_job(${job.name}, ${JSON.stringify(payload ?? {})},
      run_at => ${runAt ?? null}, max_attempts => ${job.maxAttempts ?? null})`,
  );
}

/** One job for each payload, the first due now and each next one a little later. */
export async function enqueueSpaced<Payload>(
  { db }: Services,
  job: Job<Payload>,
  payloads: readonly Payload[],
  millisecondsApart: number,
): Promise<void> {
  await write(
    db,
    sql`select from graphile_worker.add_jobs(array(
      select json_populate_record(null::graphile_worker.job_spec, json_build_object(
        'identifier', ${job.name}::text, 'payload', payload,
        'max_attempts', ${job.maxAttempts ?? null}::int,
        'run_at', now() + (place - 1) * ${millisecondsApart}::int * interval '1 millisecond'))
      from json_array_elements(${JSON.stringify(payloads)}) with ordinality given (payload, place)))`,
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
    // Jobs mostly wait for other services.
    concurrency: 10,
    noHandleSignals: true,
    // Only in batches does it wait for a job's result to be saved, and survive if that fails.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
    taskList: Object.fromEntries(
      jobs.map((job) => [job.name, (payload: unknown) => job.run(services, payload as never)]),
    ),
  };
}

async function repeat(services: Services, job: Job<never>, signal: AbortSignal): Promise<void> {
  while (!signal.aborted) {
    await job.run(services, undefined as never).catch((error: unknown) => {
      if (!isOutage(error)) services.log.error({ err: error, job: job.name }, 'A sweep failed');
    });
    await sleep(job.everyMs, undefined, { signal }).catch(() => undefined);
  }
}

const frequentOf = (jobs: readonly Job<never>[]) => jobs.filter(({ everyMs }) => everyMs);

/** Works until it is stopped, and starts over if an outage makes the runner give up. */
export async function startWorker(services: Services, jobs: readonly Job<never>[]) {
  const sweeps = jobs.flatMap(({ name, schedule }) =>
    // A failed sweep is not retried: the next one does its work.
    schedule ? [{ task: name, match: schedule, options: { maxAttempts: 1 } }] : [],
  );
  const gaveUp: string[] = [];

  async function start() {
    // Jobs whose result could not be saved would otherwise stay locked for four hours.
    await query(services.db, sql`select graphile_worker.force_unlock_workers(${gaveUp})`);
    const runner = await run({
      ...optionsFor(services, jobs),
      parsedCronItems: parseCronItems(sweeps),
    });
    runner.events.on('pool:fatalError', ({ workerPool }) => gaveUp.push(workerPool.id));
    return runner;
  }

  const stopping = new AbortController();
  const stopped = once(stopping.signal, 'abort').then(() => 'stopped');

  async function keepWorking(runner: Runner | undefined): Promise<void> {
    if ((await Promise.race([stopped, runner?.promise])) === 'stopped') {
      return runner?.stop().catch(() => undefined);
    }
    services.log.warn('The worker gave up, and starts again');
    await sleep(1000);
    return keepWorking(await start().catch(() => undefined));
  }

  const working = Promise.all([
    keepWorking(await start()),
    ...frequentOf(jobs).map((job) => repeat(services, job, stopping.signal)),
  ]);
  return {
    async stop() {
      stopping.abort();
      await working;
    },
  };
}

export async function runDueJobs(services: Services, jobs: readonly Job<never>[]): Promise<void> {
  for (const job of frequentOf(jobs)) await job.run(services, undefined as never);
  await runOnce({ ...optionsFor(services, jobs), concurrency: 1 });
}
