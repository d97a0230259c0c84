import pg from 'pg';
import { prepareValue } from 'pg/lib/utils.js';
import type { Sql } from 'sql-template-tag';

const statementNames = new Map<string, string>();

function nameOf(text: string): string {
  let name = statementNames.get(text);
  if (!name) statementNames.set(text, (name = `statement_${statementNames.size}`));
  return name;
}

function holdWritesUntilNextTick({ connection: { stream } }: pg.Client): void {
  if (stream.writableCorked) return;
  stream.cork();
  process.nextTick(() => stream.uncork());
}

/** Sends a prepared statement without waiting for those before it, in one packet with its neighbours. */
export function execute<Row extends pg.QueryResultRow>(
  connection: pg.Client,
  statement: Sql,
): Promise<pg.QueryResult<Row>> {
  const { text } = statement;
  // Here a bad value throws at once. Inside pg it would fail later, and leave a transaction going.
  const values = statement.values.map((value) => prepareValue(value));
  holdWritesUntilNextTick(connection);
  return new Promise((resolve, reject) => {
    // Given as one object, these would be cloned slowly.
    const query = new pg.Query<Row>(text, values, (error, result) =>
      error ? reject(error) : resolve(result),
    );
    connection.query(Object.assign(query, { name: nameOf(text) }));
  });
}
