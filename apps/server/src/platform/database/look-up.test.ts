import { useServer } from '#test/use-server.js';
import { lookUp } from './look-up.ts';
import { sql } from './query.ts';

const server = useServer();
const share = (parts) =>
  lookUp(server.db, sql`select 60 / ${parts}::int as share, pg_backend_pid() as connection`);

test('reads that start together share a connection, but not their rows or their faults', async () => {
  const [half, none, third] = await Promise.allSettled([share(2), share(0), share(3)]);

  const { connection } = half.value[0];
  expect(half.value).toEqual([{ share: 30, connection }]);
  expect(none.reason.message).toBe('division by zero');
  expect(third.value).toEqual([{ share: 20, connection }]);
});
