import { updateMe } from '@bike-repair/core/contract/accounts';
import { formatsFor } from '@bike-repair/core/format';
import { anOrder, expect, press, shown, test } from '../support/fixtures.js';

test('Delivered notice', async ({ server, open }) => {
  const { order, customer, driver, read } = await anOrder(server, 'out_for_delivery');
  await customer.call(updateMe, { body: { pushToken: `ExponentPushToken[${customer.id}]` } });

  const run = await open(driver);
  await press(run, 'Delivered');
  await press(run, 'Confirm delivery');
  await expect.poll(async () => (await read()).status).toBe('delivered');

  await server.runJobs();
  expect(server.pushes).toContainEqual(
    expect.objectContaining({
      pushToken: `ExponentPushToken[${customer.id}]`,
      payload: expect.objectContaining({ orderId: order.id, status: 'delivered' }),
    }),
  );
  const page = await open(customer, `/orders/${order.id}`);
  const newest = page.getByRole('list', { name: 'Timeline' }).getByRole('listitem').first();
  const { occurredAt } = (await read()).events.at(-1);
  await expect(newest).toContainText('Bicycle delivered');
  await expect(newest).toContainText(formatsFor('en').dayAndTime(occurredAt, new Date()));
  await expect(shown(run, 'That was the last stop')).toBeVisible();
});
