import dayjs from 'dayjs';
import { query, sql } from '#platform/database/query.ts';
import type { Job } from '#platform/jobs.ts';

/** Far longer than any job takes. */
const abandonedAfterMinutes = 5;

/** The queue would leave a killed worker's mails and pushes locked for four hours. */
export const releaseAbandonedJobs: Job = {
  name: 'release-abandoned-jobs',
  schedule: '* * * * *',
  async run({ db, clock }) {
    const longAgo = dayjs(clock.now()).subtract(abandonedAfterMinutes, 'minute').toDate();
    await query(
      db,
      sql`select graphile_worker.force_unlock_workers(array(
        select distinct locked_by from graphile_worker.jobs where locked_at < ${longAgo}))`,
    );
  },
};
