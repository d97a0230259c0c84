import DataLoader from 'dataloader';
import type { QueryResultRow } from 'pg';
import { execute } from './execute.ts';
import { query, type Database, type Sql } from './query.ts';

/** More would leave the other connections idle, and make the last in line wait. */
const mostOnOneConnection = 8;

async function sendTogether({ client }: Database, statements: readonly Sql[]) {
  const connection = await client.acquireConnection();
  const outcomes = await Promise.allSettled(
    statements.map(async (statement) => (await execute(connection, statement)).rows),
  );
  await client.releaseConnection(connection);
  return outcomes.map((each) =>
    each.status === 'fulfilled' ? each.value : (each.reason as Error),
  );
}

const queues = new WeakMap<Database, DataLoader<Sql, QueryResultRow[]>>();

/**
 * As `query`, for a hot read that takes no lock and finds a few rows by index. Requests that arrive
 * together then share one packet to PostgreSQL, which costs more to send than such a read does.
 */
export function lookUp<Row extends QueryResultRow>(db: Database, statement: Sql): Promise<Row[]> {
  if (db.held) return query(db, statement);
  const queue =
    queues.get(db) ??
    new DataLoader((statements: readonly Sql[]) => sendTogether(db, statements), {
      cache: false,
      maxBatchSize: mostOnOneConnection,
    });
  queues.set(db, queue);
  return queue.load(statement) as Promise<Row[]>;
}
