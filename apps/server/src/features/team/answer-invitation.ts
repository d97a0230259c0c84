import type { User } from '@bike-repair/core/contract/accounts';
import {
  acceptInvitation,
  declineInvitation,
  listMyInvitations,
  type TeamRole,
} from '@bike-repair/core/contract/team';
import { problems } from '@bike-repair/core/messages/problems';
import { refuse } from '@bike-repair/core/problem';
import { findUser } from '#features/accounts/index.ts';
import { query, sql } from '#platform/database/query.ts';
import { route, type CallerContext } from '#platform/http/route.ts';
import { findInvitations } from './invitations.ts';
import { membershipAs } from './membership.ts';
import { teamProblems } from './messages.ts';

const sentTo = (userId: string) => sql`i.email = (select email from users where id = ${userId})`;

async function takeInvitation({ db, clock, caller }: CallerContext, id: string) {
  const [invitation] = await query<{ workshopId: string; role: TeamRole }>(
    db,
    sql`delete from invitations i
      where id = ${id} and ${sentTo(caller.id)} and "expiresAt" > ${clock.now()}
      returning "workshopId", role`,
  );
  return invitation ?? refuse(problems.notFound);
}

export const answeringRoutes = [
  route(listMyInvitations, async (context) => ({
    items: await findInvitations(context, sentTo(context.caller.id)),
    next: null,
  })),

  route(acceptInvitation, async (context) => {
    const { db, caller, params, body } = context;
    // Booking takes the same lock.
    const me = await db('users')
      .where({ id: caller.id })
      .forNoKeyUpdate()
      .first<Pick<User, 'role'> | undefined>('role');
    const { role, workshopId } = await takeInvitation(context, params.id);
    if (me?.role !== 'customer') refuse(teamProblems.worksElsewhere);

    // Staff see their workshop's orders instead of their own, which would leave these unanswered.
    const [active] = await query(
      db,
      sql`select from orders where "customerId" = ${caller.id} and "isOpen" limit 1`,
    );
    if (active) refuse(teamProblems.activeOrders);

    await db('users')
      .where({ id: caller.id })
      .update({ ...membershipAs(role, workshopId), ...body });
    return findUser(context, caller.id);
  }),

  route(declineInvitation, (context) => takeInvitation(context, context.params.id)),
];
