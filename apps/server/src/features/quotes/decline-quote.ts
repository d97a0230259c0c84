import { declineQuote } from '@bike-repair/core/contract/order-actions';
import { problems } from '@bike-repair/core/messages/problems';
import { refuse } from '@bike-repair/core/problem';
import { whyNotAnswerable } from '@bike-repair/core/rules/quotes';
import { changeOrder, fieldRequired } from '#features/orders/index.ts';
import { only } from '#platform/database/query.ts';
import { route } from '#platform/http/route.ts';

export const declineQuoteRoute = route(declineQuote, async (context) => {
  const { db, clock, caller, params, body } = context;
  const { orderId } =
    (await db('quotes').where(params).first<{ orderId: string } | undefined>('orderId')) ??
    refuse(problems.notFound);

  return changeOrder(context, orderId, { action: 'decline-quote' }, (order) => {
    const quote = only(order.quotes.filter(({ id }) => id === params.id));
    const reason = whyNotAnswerable(order, quote);
    if (reason) refuse(reason);
    if (caller.role !== 'customer' && !body.note) refuse(fieldRequired, 'note');
    return {
      write: () =>
        db('quotes').where(params).update({ state: 'declined', answeredAt: clock.now() }),
      note: body.note,
      details: { amountOre: quote.totalOre },
    };
  });
});
