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
  const theirThings = sql`${theirOrders}
    union all select id from payments where "orderId" in (${theirOrders})
    union all select id from messages where "orderId" in (${theirOrders})`;
  await query(
    db,
    // Most answers are whole orders, which name their customer. Only the rest need the long search.
    sql`with things as materialized (select id::text from (${theirThings}) things)
      update idempotency_keys set status = ${gone.status}, body = ${JSON.stringify(gone)}
      where strpos(body, ${userId}) > 0
        or strpos(body, (select to_json(email)::text from users where id = ${userId})) > 0
        or case when strpos(body, '"customerId":') = 0
          then exists (select from things where strpos(body, id) > 0) end`,
  );
}
