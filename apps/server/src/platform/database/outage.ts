import pg from 'pg';

const lostCodes =
  /^(08\w{3}|57P0[123]|53300|E(CONNRE\w+|PIPE|TIMEDOUT|\w+UNREACH|NOTFOUND|AI_AGAIN))$/;
// pg and knex give these no code.
const lostMessages =
  /Connection terminated|timeout expired|Query read timeout|not queryable|Timeout acquiring a connection/;

/** Whether the fault is a lost or refused connection, so that trying again later can help. */
export function isOutage(error: unknown): boolean {
  const { code = '', message = '' } = (error ?? {}) as Partial<NodeJS.ErrnoException>;
  return lostCodes.test(code) || lostMessages.test(message);
}

/** Runs on a connection of its own, so that a busy pool is not taken for a lost database. */
export async function ping(connectionString: string): Promise<void> {
  const client = new pg.Client({ connectionString, connectionTimeoutMillis: 2000 });
  await client.on('error', () => undefined).connect();
  await client.end();
}

/** However many ask, the database is asked at most twice a second. */
export function createProbe(databaseUrl: string): () => Promise<boolean> {
  let answer: Promise<boolean> | undefined;
  return () =>
    (answer ??= ping(databaseUrl)
      .then(
        () => true,
        () => false,
      )
      .finally(() => setTimeout(() => (answer = undefined), 500).unref()));
}
