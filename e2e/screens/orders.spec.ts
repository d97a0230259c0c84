import { checkScreen } from '../support/check-screen.js';
import { aCustomer, anOrder, test } from '../support/fixtures.js';

test(
  'Orders without bookings',
  checkScreen(async (server) => ({ person: await aCustomer(server), path: '/orders' })),
);

test(
  'Orders',
  checkScreen(async (server) => {
    const { customer, workshop } = await anOrder(server, 'delivered');
    for (const status of ['picked_up', 'awaiting_return_choice', 'quote_sent']) {
      await anOrder(server, status, { customer, workshop });
    }
    return { person: customer, path: '/' };
  }),
);

test(
  'Page not found',
  checkScreen(() => ({ path: '/nowhere' })),
);
