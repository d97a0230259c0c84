import type { Invitation } from '@bike-repair/core/contract/team';
import { query, sql, type Sql } from '#platform/database/query.ts';
import type { Services } from '#platform/services.ts';

/** The open invitations that meet a condition on `invitations i`. */
export const findInvitations = ({ db, clock }: Services, condition: Sql) =>
  query<Invitation>(
    db,
    sql`select i.id, w.name as "workshopName", i.email, i.role, i."expiresAt"
      from invitations i join workshops w on w.id = i."workshopId"
      where ${condition} and i."expiresAt" > ${clock.now()} order by i."expiresAt" desc`,
  );
