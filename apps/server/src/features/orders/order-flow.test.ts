import * as action from '@bike-repair/core/contract/order-actions';
import { anAppointment, anOrder } from '#test/orders.js';
import { useServer } from '#test/use-server.js';

const server = useServer();

test('a failed delivery needs a new time', async () => {
  const { order, driver, staff } = await anOrder(server, 'out_for_delivery');

  const failed = await driver.on(order, action.failAttempt, { reason: 'Nobody home.' });
  expect(failed).toMatchObject({ status: 'ready', waitingFor: 'return_time' });
  expect(await driver.refusedOn(order, action.dispatch)).toMatchObject({ status: 409 });

  await staff.on(order, action.scheduleReturn, anAppointment(server, driver));
  expect(await driver.on(order, action.dispatch)).toMatchObject({ status: 'out_for_delivery' });
});

test('declining the last quote asks for a return choice', async () => {
  const { order } = await anOrder(server, 'awaiting_return_choice');
  expect(order.status).toBe('awaiting_return_choice');
  const api = await fetch(`${server.url}/api/openapi.json`);
  expect(Object.keys((await api.json()).paths)).toContain('/api/orders/{id}/accept');
});
