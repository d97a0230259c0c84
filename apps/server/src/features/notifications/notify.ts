import type { Localized } from '@bike-repair/core/language';
import type { Status } from '@bike-repair/core/rules/order';
import { query, sql } from '#platform/database/query.ts';
import type { Services } from '#platform/services.ts';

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
  const { orderId, status, title, body, userIds = [], staffOf = null } = notice;
  await query(
    db,
    sql`insert into notifications ("userId", "orderId", status, title, body, "createdAt")
      select id, ${orderId}, ${status}, ${title}::json ->> language, ${body}::json ->> language, ${clock.now()}
      from users where id = any(${userIds}) or ("workshopId" = ${staffOf} and ("isManager" or not "isDriver"))`,
  );
}
