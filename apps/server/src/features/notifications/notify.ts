import type { Localized } from '@bike-repair/core/language';
import type { Status } from '@bike-repair/core/rules/order';
import { query, sql } from '#platform/database/query.ts';
import type { Services } from '#platform/services.ts';
import { mailNotification } from './mail-notification.ts';
import { pushNotifications } from './push-notifications.ts';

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

/** Tells each person in their own language. Commits with the change that it is about. */
export async function notify({ db, clock }: Services, notice: Notice): Promise<void> {
  const {
    orderId,
    status,
    title,
    body,
    userIds = [],
    staffOf = null,
    alsoByEmail = false,
  } = notice;
  await query(
    db,
    sql`with told as (
        insert into notifications ("userId", "orderId", status, title, body, "createdAt")
        select id, ${orderId}, ${status}, ${title}::json ->> language, ${body}::json ->> language, ${clock.now()}
        from users
        where id = any(${userIds}) or ("workshopId" = ${staffOf} and ("isManager" or not "isDriver"))
        returning id, "userId"
      )
      select (graphile_worker.add_job(${pushNotifications.name}, json_build_object('retries', 0,
          'targets', json_agg(json_build_object('notificationId', told.id, 'deviceId', devices.id))))).id
        from told join devices using ("userId") having count(*) > 0
      union all
      select (graphile_worker.add_job(${mailNotification.name}, json_build_object('id', id))).id
        from told where ${alsoByEmail}`,
  );
}
