import type { ProblemBody } from '@bike-repair/core/contract/endpoint';
import { query, sql } from '#platform/database/query.ts';
import type { Services } from '#platform/services.ts';

const gone: ProblemBody = {
  status: 410,
  code: 'answer_erased',
  title: 'Gone',
  detail: 'This request was carried out before. Its answer was erased with an account.',
};

/**
 * Erases the answers, kept for anyone's repeats, that tell of this person or their orders.
 * The keys stay, or a repeated refund would be paid out again.
 */
export async function eraseAnswers({ db }: Services, userId: string): Promise<void> {
  const theirOrders = sql`select id from orders where "customerId" = ${userId}`;
  const mentions = sql`${theirOrders}
    union all select id from payments where "orderId" in (${theirOrders})
    union all select id from messages where "orderId" in (${theirOrders})
    union all select id from users where id = ${userId}`;
  await query(
    db,
    sql`update idempotency_keys set status = ${gone.status}, body = ${JSON.stringify(gone)}
      where body like any (array(select '%' || id || '%' from (${mentions}) mentions))
        or strpos(body, (select to_json(email)::text from users where id = ${userId})) > 0`,
  );
}
