import { anOrder, expect, shown, tap, test } from '../support/fixtures.js';

test('Cancel rule', async ({ server, open }) => {
  const { customer, workshop, order: onItsWay } = await anOrder(server, 'picked_up');
  const { order: fresh, read } = await anOrder(server, 'requested', { customer, workshop });

  const page = await open(customer, `/orders/${onItsWay.id}`);
  await expect(shown(page, 'Your bicycle is on its way to the workshop')).toBeVisible();
  await expect(shown(page, onItsWay.fault)).toBeVisible();
  await expect(page.getByRole('button', { name: 'Cancel order' })).toHaveCount(0);

  await page.goto(`/orders/${fresh.id}`);
  await tap(page, 'Cancel order');
  await tap(page.getByRole('dialog'), 'Cancel order');
  await expect(shown(page, 'This order was cancelled')).toBeVisible();
  expect((await read()).status).toBe('cancelled');
});

test('Call workshop', async ({ server, open }) => {
  const { customer, order } = await anOrder(server);
  const page = await open(customer, `/orders/${order.id}`);
  const browser = await page.context().newCDPSession(page);
  await browser.send('Page.enable');
  const dialled = new Promise((resolve) => browser.once('Page.frameRequestedNavigation', resolve));

  await tap(page, 'Call workshop');

  expect(await dialled).toMatchObject({ url: 'tel:+4500000002' });
});
