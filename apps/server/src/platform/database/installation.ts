import { OperatorError } from '../operator-error.ts';
import type { Services } from '../services.ts';
import { only, query, sql } from './query.ts';

/** Anyone can sign in to the demo's accounts, so its data and real data never meet. */
export async function claimDatabase({ db, config }: Services): Promise<void> {
  await query(db, sql`insert into installation values (${config.demo}) on conflict do nothing`);
  const { demo } = only(await query<{ demo: boolean }>(db, sql`select demo from installation`));
  if (demo === config.demo) return;
  throw new OperatorError(
    demo
      ? "This database holds the demo's data, which serve does not open. Give it an empty one."
      : 'This database holds real data, which the demo does not open. Choose another folder with --data.',
  );
}
