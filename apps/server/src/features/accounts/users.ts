import { user, type User } from '@bike-repair/core/contract/accounts';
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
