import { accept, addNote } from '@bike-repair/core/contract/order-actions';
import { anOrder, expect, shown, tap, test } from './support/fixtures.js';

test('an open order changes by itself, and the news waits under Updates', async ({
  server,
  open,
}) => {
  const { customer, staff, order } = await anOrder(server);
  const page = await open(customer, '/orders');
  const socket = page
    .waitForEvent('websocket')
    .then((opened) => opened.waitForEvent('framereceived'));
  await page.reload();
  await socket;
  await tap(page, /Blue city bike/, 'link');
  await expect(shown(page, 'The workshop has your booking')).toBeVisible();

  await staff.on(order, addNote, { note: 'Ring twice.' });

  await expect(shown(page, 'Ring twice.')).toBeVisible();
  await tap(page, 'Back');
  await tap(page, 'Updates 2 unread', 'link');
  await tap(page, /Update from the workshop/, 'link');
  await expect(page).toHaveURL(`/orders/${order.id}`);
});

test('without a socket, an open order is kept current by polling', async ({ server, open }) => {
  const { customer, staff, order } = await anOrder(server);
  const page = await open(customer, '/orders');
  await page.routeWebSocket('**/api/live', (socket) => socket.close());
  await page.goto(`/orders/${order.id}`);
  await expect(shown(page, 'The workshop has your booking')).toBeVisible();

  await staff.on(order, accept);

  await expect(shown(page, 'The workshop is finding a time to fetch it.')).toBeVisible();
});

test('giving up a paid delivery says first that the quote stands', async ({ server, open }) => {
  const { customer, order } = await anOrder(server, 'ready');
  const page = await open(customer, `/orders/${order.id}`);

  await tap(page, 'Change return');
  await tap(page, /Self collection/, 'radio');
  await expect(shown(page, 'The paid quote stands')).toBeVisible();
  await tap(page, 'Confirm');

  await expect(shown(page, order.collectionCode, { exact: true })).toBeVisible();
  await expect(shown(page, 'Collect it at Testvej 1, 8000 Aarhus C')).toBeVisible();
});
