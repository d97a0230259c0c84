import type { Knex } from 'knex';
import type { Logger } from 'pino';
import type { Adapters } from '#adapters/index.ts';
import type { Clock } from './clock.ts';
import type { Config } from './config.ts';

/** All that a use case needs from outside itself. Inside a transaction, `db` is that transaction. */
export interface Services extends Adapters {
  db: Knex;
  clock: Clock;
  config: Config;
  log: Logger;
}

export const inTransaction = <S extends Services, Result>(
  services: S,
  work: (services: S) => Promise<Result>,
): Promise<Result> => services.db.transaction((db) => work({ ...services, db }));
