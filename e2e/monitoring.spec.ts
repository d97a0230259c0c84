import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { startTestServer } from '../apps/server/test/test-server.js';
import { breakDates } from './support/break-dates.js';
import { anOrder, expect, shown, tap, test } from './support/fixtures.js';

async function startReceiver() {
  const received = [];
  const http = createServer(async (request, response) => {
    received.push({ headers: request.headers, report: JSON.parse(await text(request)) });
    response.end();
  });
  await once(http.listen(0, '127.0.0.1'), 'listening');
  const stop = () => http.close().closeAllConnections();
  return { url: `http://127.0.0.1:${http.address().port}/`, received, stop };
}

test('a crash shows a way back, and reports tell nothing about the user', async ({ open }) => {
  const receiver = await startReceiver();
  const server = await startTestServer({ config: { monitoringUrl: receiver.url } });
  const reports = () => receiver.received.map(({ report }) => report);
  try {
    const { customer, order } = await anOrder(server, 'delivered');
    const page = await open(customer, `/settings/bikes/${order.bikeId}`, { baseURL: server.url });
    await expect
      .poll(reports)
      .toContainEqual(expect.objectContaining({ screen: '/settings/bikes/[id]' }));

    await tap(page, 'Back');
    await breakDates(page, `Cannot show ${customer.email}`);
    await tap(page, /Blue city bike/, 'link');
    await expect(page.getByRole('heading', { name: 'The chain came off' })).toBeVisible();
    await expect
      .poll(() => reports().find(({ type }) => type === 'crash'))
      .toMatchObject({
        error: 'RangeError',
        frames: expect.arrayContaining([expect.stringMatching(/\.js:\d+:\d+$/)]),
      });
    for (const secret of [customer.email, customer.id, customer.token, order.bikeId]) {
      expect(JSON.stringify(receiver.received)).not.toContain(secret);
    }

    receiver.stop();
    await tap(page, 'Back to the start');
    await expect(shown(page, 'Blue city bike')).toBeVisible();
    await expect(page.getByText('You are offline')).toHaveCount(0);
    await page.close();
  } finally {
    receiver.stop();
    await server.stop();
  }
});
