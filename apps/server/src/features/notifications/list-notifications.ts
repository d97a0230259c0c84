import {
  listNotifications,
  readNotifications,
  type Notification,
} from '@bike-repair/core/contract/notifications';
import { orderScope } from '#platform/auth/scope.ts';
import { lookUp } from '#platform/database/look-up.ts';
import { newestFirst, toPageBySequence } from '#platform/database/paging.ts';
import { sql } from '#platform/database/query.ts';
import { route } from '#platform/http/route.ts';

export const listRoutes = [
  // Within scope, so that someone who has left a workshop reads no more of its orders.
  route(listNotifications, async ({ db, caller, query: paging }) => {
    const rows = await lookUp<Notification & { sequence: number }>(
      db,
      sql`select n.id, n.sequence, n."orderId", n.status, n.title, n.body, n.read, n."createdAt"
        from notifications n join orders o on o.id = n."orderId"
        where n."userId" = ${caller.id} and ${orderScope(caller)} and ${newestFirst(sql`n.sequence`, paging)}`,
    );
    return toPageBySequence(rows, paging);
  }),

  route(readNotifications, ({ db, caller }) =>
    db('notifications').where({ userId: caller.id, read: false }).update({ read: true }),
  ),
];
