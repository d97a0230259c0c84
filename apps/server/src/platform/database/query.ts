import type { Knex } from 'knex';
import type { Client, QueryResultRow } from 'pg';
import sql, { raw, type Sql } from 'sql-template-tag';

export { empty, type Sql } from 'sql-template-tag';
export { sql };

interface Connections {
  acquireConnection(): Promise<Client>;
  releaseConnection(connection: Client): Promise<void>;
}

const statementNames = new Map<string, string>();

function nameOf(text: string): string {
  let name = statementNames.get(text);
  if (!name) statementNames.set(text, (name = `statement_${statementNames.size}`));
  return name;
}

function holdWritesUntilNextTick({ connection: { stream } }: Client): void {
  stream.cork();
  process.nextTick(() => stream.uncork());
}

/**
 * Runs SQL as a prepared statement on knex's connection, for what is hot or reads better as SQL.
 * Each distinct text stays prepared, so pass lists as `= any(${list})`, and name the columns: one
 * that a migration adds to a `*` would break the copies that are running.
 * In a transaction, statements that are started together share a round trip, and run in that order.
 */
export async function query<Row extends QueryResultRow>(db: Knex, statement: Sql): Promise<Row[]> {
  const { text, values } = statement;
  const connections = db.client as Connections;
  const connection = await connections.acquireConnection();
  try {
    holdWritesUntilNextTick(connection);
    return (await connection.query<Row>({ name: nameOf(text), text, values })).rows;
  } finally {
    await connections.releaseConnection(connection);
  }
}

/** A subquery's rows as one JSON column. Its times need `iso()`. */
export const jsonList = (rows: Sql): Sql =>
  sql`(select coalesce(json_agg(each), '[]') from (${rows}) each)`;

export const jsonRow = (row: Sql): Sql => sql`(select to_json(one) from (${row}) one)`;

/** The row of a statement that always gives one, such as an insert. */
export function only<Row>([row]: Row[]): Row {
  if (row === undefined) throw new Error('The statement returned no row');
  return row;
}

/** The columns that a contract's object names, so that no other column can slip into an answer. */
export const columnsOf = (schema: { entries: object }): Sql =>
  raw(`"${Object.keys(schema.entries).join('", "')}"`);
