import knex, { type Knex } from 'knex';
import pg from 'pg';

const { builtins } = pg.types;
const types = new pg.TypeOverrides();
types.setTypeParser(builtins.TIMESTAMPTZ, (text) => new Date(text).toISOString());
types.setTypeParser(builtins.DATE, String);
types.setTypeParser(builtins.INT8, Number);

/** Rows come back as the API writes them: times as ISO strings, counts as numbers. */
export function connect(connectionString: string): Knex {
  const connection = { connectionString, types, connectionTimeoutMillis: 2000, keepAlive: true };
  return knex({
    client: 'pg',
    connection: connection as Knex.PgConnectionConfig,
    pool: { min: 0, max: 10 },
    acquireConnectionTimeout: 15_000,
    // Knex would print, outside our log, the same faults that it throws.
    log: { warn: () => undefined, error: () => undefined },
    // Keeps users' data out of error messages, and so out of the log.
    compileSqlOnError: false,
  });
}
