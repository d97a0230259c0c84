import type { PushPayload } from '@bike-repair/core/contract/notifications';
import dayjs from 'dayjs';
import { query, sql } from '#platform/database/query.ts';
import { enqueue, type Job } from '#platform/jobs.ts';
import type { Services } from '#platform/services.ts';

interface Target {
  notificationId: string;
  pushToken: string;
}

const retryAfterSeconds = [10, 60, 300];

export const clearTokens = ({ db }: Services, pushTokens: string[]) =>
  query(db, sql`delete from devices where "pushToken" = any(${pushTokens})`);

/** Leaves out a device that has since been signed out of, or passed to someone else. */
async function pushesFor({ db }: Services, targets: Target[]) {
  const rows = await query<Target & PushPayload>(
    db,
    sql`select target.*, n."orderId", n.status, n.title, n.body
      from json_to_recordset(${JSON.stringify(targets)}) target ("notificationId" uuid, "pushToken" text)
      join notifications n on n.id = target."notificationId"
      join devices d on d."pushToken" = target."pushToken" and d."userId" = n."userId"`,
  );
  return rows.map(({ notificationId, pushToken, ...payload }) => ({
    notificationId,
    pushToken,
    payload,
  }));
}

/** Retries only the devices that failed, so that the others do not hear it twice. */
export const pushNotifications: Job<{ targets: Target[]; retries: number }> = {
  name: 'push-notifications',
  async run(services, { targets, retries }) {
    const pushes = await pushesFor(services, targets);
    const results = await services.pushSender.send(pushes).catch(() => []);
    const outcomes = pushes.map(({ notificationId, pushToken }, index) => ({
      target: { notificationId, pushToken },
      result: results[index]?.result ?? 'failed',
      ticket: results[index]?.ticket,
    }));
    const targetsThat = (result: string) =>
      outcomes.filter((outcome) => outcome.result === result).map(({ target }) => target);

    const rejected = targetsThat('rejected').map(({ pushToken }) => pushToken);
    if (rejected.length > 0) await clearTokens(services, rejected);

    const tickets = outcomes.flatMap(({ ticket, target }) => (ticket ? { ticket, ...target } : []));
    if (tickets.length > 0) await keepTickets(services, tickets);

    const failed = targetsThat('failed');
    const wait = retryAfterSeconds[retries];
    if (failed.length === 0 || wait === undefined) return;
    const later = dayjs(services.clock.now()).add(wait, 'second').toDate();
    await enqueue(services, pushNotifications, { targets: failed, retries: retries + 1 }, later);
  },
};

const keepTickets = ({ db, clock }: Services, tickets: (Target & { ticket: string })[]) =>
  query(
    db,
    sql`insert into push_tickets (id, "pushToken", "sentAt")
      select ticket, "pushToken", ${clock.now()}
      from json_to_recordset(${JSON.stringify(tickets)}) sent (ticket text, "pushToken" text)
      join devices using ("pushToken")`,
  );
