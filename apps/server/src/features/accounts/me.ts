import { getMe, signOut, updateMe } from '@bike-repair/core/contract/accounts';
import { route } from '#platform/http/route.ts';
import { findUser } from './users.ts';

export const meRoutes = [
  route(getMe, (context) => findUser(context, context.caller.id)),

  route(updateMe, async (context) => {
    const { db, caller, body } = context;
    if (Object.keys(body).length > 0) await db('users').where({ id: caller.id }).update(body);
    return findUser(context, caller.id);
  }),

  route(signOut, async ({ db, caller }) => {
    await db('sessions').where({ id: caller.sessionId }).delete();
  }),
];
