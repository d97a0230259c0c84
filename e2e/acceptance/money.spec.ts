import { netAtProvider } from '../../apps/server/test/payments.js';
import { anOrder, expect, field, shown, tap, test } from '../support/fixtures.js';
import { payByCard } from '../support/money.js';

async function declineAndChoose(page, returnMethod) {
  await tap(page, 'See the quote');
  await tap(page, 'Decline');
  await tap(page, 'Decline quote');
  await tap(page, 'Choose return');
  await tap(page, returnMethod, 'radio');
}

test('Quote total', async ({ server, open }) => {
  const { order, staff, customer } = await anOrder(server, 'at_workshop');
  const job = await open(staff, `/jobs/${order.id}`);
  await tap(job, 'Create quote');
  for (const [line, text, price] of [
    [1, 'Brake pads', '300'],
    [2, 'Adjust gears', '150'],
  ]) {
    await tap(job, 'Type a line');
    await field(job, `Line ${line}`).fill(text);
    await field(job, `Price of line ${line}`).fill(price);
  }
  await field(job, 'Price of delivery').fill('100');
  await tap(job, 'Send quote');
  await expect(job).toHaveURL(`/jobs/${order.id}`);

  const page = await open(customer, `/orders/${order.id}`);
  await tap(page, 'See the quote');

  await expect(page.getByRole('main')).toContainText(
    /Brake pads300\skrAdjust gears150\skrDelivery included100\skrTotal550\skr/,
  );
});

test('Accept and pay', async ({ server, open }) => {
  const { order, customer, read } = await anOrder(server, 'quote_sent');
  const page = await open(customer, `/orders/${order.id}`);

  await tap(page, 'See the quote');
  await tap(page, /^Accept and pay 550/);
  await payByCard(page);

  await expect(shown(page, 'In repair')).toBeVisible();
  await expect(shown(page, /^Receipt \S*1$/)).toBeVisible();
  expect((await read()).status).toBe('in_repair');
  expect(await netAtProvider(server, order)).toBe(55_000);
});

test('Decline with delivery', async ({ server, open }) => {
  const { order, customer, staff, read } = await anOrder(server, 'quote_sent');
  const page = await open(customer, `/orders/${order.id}`);

  await declineAndChoose(page, /^Delivery/);
  await tap(page, /to payment/i);
  await expect(page).toHaveURL(`/orders/${order.id}/pay`);
  await expect(page.getByRole('button', { name: /^Pay 250\skr$/ })).toBeVisible();
  await payByCard(page);
  await expect(page).toHaveURL(`/orders/${order.id}`);
  expect(await netAtProvider(server, order)).toBe(25_000);
  expect((await read()).status).toBe('awaiting_return_choice');

  const job = await open(staff, `/jobs/${order.id}`);
  await tap(job, 'Mark ready');
  await tap(job.getByRole('dialog'), 'Mark ready');

  await expect(shown(page, 'Ready', { exact: true })).toBeVisible();
  expect((await read()).status).toBe('ready');
});

test('Decline with self collection', async ({ server, open }) => {
  const { order, customer, read } = await anOrder(server, 'quote_sent');
  const page = await open(customer, `/orders/${order.id}`);

  await declineAndChoose(page, /^Self collection/);
  await tap(page, /^Confirm/);

  await expect(shown(page, 'Ready for collection')).toBeVisible();
  expect(await read()).toMatchObject({ status: 'ready_for_collection', payments: [] });
});
