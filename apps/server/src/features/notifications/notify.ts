import type { Localized } from '@bike-repair/core/language';
import type { Status } from '@bike-repair/core/rules/order';
import type { Caller } from '#platform/auth/sessions.ts';
import { empty, sql, write } from '#platform/database/query.ts';
import type { Services } from '#platform/services.ts';
import { mailNotification } from './mail-notification.ts';

export interface Notice {
  orderId: string;
  status: Status;
  title: Localized;
  body: Localized;
  userIds?: readonly string[];
  /** A workshop whose staff and managers, but not drivers, are told. */
  staffOf?: string;
  alsoByEmail?: boolean;
}

/**
 * Tells each person in their own language. Commits with the change that it is about.
 * What the caller is told of their own doing is no news to them, and starts as read.
 */
export async function notify(
  { db, clock, caller }: Services & { caller?: Caller },
  { orderId, status, title, body, userIds = [], staffOf, alsoByEmail }: Notice,
): Promise<void> {
  const staff = sql`or ("workshopId" = ${staffOf} and ("isManager" or not "isDriver"))`;
  const mails = sql`graphile_worker.add_job(${mailNotification.name}, json_build_object('id', id))
    from told`;
  await write(
    db,
    sql`with told as (
        insert into notifications ("userId", "orderId", status, title, body, read, "createdAt")
        select id, ${orderId}, ${status}, ${title}::json ->> language, ${body}::json ->> language,
          id is not distinct from ${caller?.id ?? null}, ${clock.now()}
        from users where id = any(${userIds}) ${staffOf ? staff : empty}
        returning id, "userId"
      ), queued as (
        insert into push_outbox ("notificationId", "deviceId")
        select told.id, devices.id from told join devices using ("userId")
      )
      select ${alsoByEmail ? mails : empty}`,
  );
}
