import { listTeam, type Member } from '@bike-repair/core/contract/team';
import { workshopIdOf } from '#platform/auth/scope.ts';
import { query, sql } from '#platform/database/query.ts';
import { route } from '#platform/http/route.ts';

export const memberRoutes = [
  route(listTeam, async ({ db, caller }) => {
    const items = await query<Member>(
      db,
      sql`select id, email, name,
          case when "isManager" then 'manager' when "isDriver" then 'driver' else 'staff' end as role,
          (select count(*) from legs
            where "driverId" = u.id and state in ('scheduled', 'under_way')) as "openLegs"
        from users u where "workshopId" = ${workshopIdOf(caller)} order by lower(coalesce(name, email))`,
    );
    return { items, next: null };
  }),
];
