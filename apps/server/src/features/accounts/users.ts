import { user, type SignedIn, type User } from '@bike-repair/core/contract/accounts';
import { startSession } from '#platform/auth/sessions.ts';
import { only } from '#platform/database/query.ts';
import type { Services } from '#platform/services.ts';

const userColumns = Object.keys(user.entries);

export async function findUser({ db }: Services, id: string): Promise<User> {
  return only(await db('users').where({ id }).select<User[]>(userColumns));
}

type NewUser = Pick<User, 'email' | 'language'> & Partial<Omit<User, 'id' | 'createdAt'>>;

/** An existing account is returned as it is. */
export async function findOrCreateUser({ db, clock }: Services, details: NewUser): Promise<User> {
  return only(
    await db('users')
      .insert({ ...details, createdAt: clock.now() })
      .onConflict('email')
      .merge(['email'])
      .returning<User[]>(userColumns),
  );
}

/** A new session has no push token until its device registers one. */
export const signInAs = async (services: Services, account: User): Promise<SignedIn> => ({
  token: await startSession(services, account.id),
  user: { ...account, pushToken: null },
});
