import { refundPayment } from '@bike-repair/core/contract/payments';
import { sendQuote } from '@bike-repair/core/contract/quotes';
import {
  aQuotedOrder,
  cardThatLosesItsEvent,
  declinedCard,
} from '../../apps/server/test/payments.js';
import { aPhoto } from '../../apps/server/test/photos.js';
import { checkScreen } from '../support/check-screen.js';
import { anOrder, quoteOf550, tap, test } from '../support/fixtures.js';
import { payPath, quotePath } from '../support/money.js';

const overhaul = {
  text: 'Hydraulic disc brake set, front and rear',
  translations: {
    da: 'Hydrauliske skivebremser, for og bag',
    de: 'Hydraulikscheibenbremsanlage, vorn und hinten',
  },
  amountOre: 123_450,
};

async function withAlternative(server) {
  const cast = await aQuotedOrder(server);
  const body = {
    ...quoteOf550,
    items: [overhaul, ...quoteOf550.items],
    alternativeTo: cast.quote.id,
    photos: [(await aPhoto(cast.staff)).id],
  };
  return { ...cast, dearer: await cast.staff.on(cast.order, sendQuote, body) };
}

test(
  'Quote',
  checkScreen(async (server) => {
    const { customer, dearer } = await withAlternative(server);
    return { person: customer, path: quotePath(dearer) };
  }),
);

test(
  'Quote that cannot be paid yet',
  checkScreen(async (server) => {
    const { customer, staff, order } = await aQuotedOrder(server);
    return {
      person: customer,
      path: quotePath(await staff.on(order, sendQuote, { items: [overhaul] })),
    };
  }),
);

test(
  'Pay after a declined card',
  checkScreen(async (server) => {
    const { customer, quote, payQuote } = await withAlternative(server);
    await payQuote(declinedCard);
    return { person: customer, path: payPath(quote) };
  }),
);

test(
  'Confirming payment',
  checkScreen(async (server) => {
    const { customer, quote, payQuote } = await aQuotedOrder(server);
    await payQuote(cardThatLosesItsEvent);
    return { person: customer, path: payPath(quote) };
  }),
);

test(
  'Refund',
  checkScreen(async (server) => {
    const { manager, order } = await anOrder(server, 'in_repair');
    await manager.on(order.payments[0], refundPayment, { amountOre: 5000, reason: 'A day late' });
    const refund = { en: /^Refund:/, da: /^Refunder:/, de: /^Erstatten:/ };
    return {
      person: manager,
      path: `/jobs/${order.id}`,
      prepare: (page, t) => tap(page, t(refund)),
    };
  }),
);
