import { addBike, listBikes } from '@bike-repair/core/contract/bikes';
import * as action from '@bike-repair/core/contract/order-actions';
import { anOrder } from '#test/orders.js';
import { aCustomer } from '#test/people.js';
import { useServer } from '#test/use-server.js';

const server = useServer();
const key = 'the-same-key';
const body = { label: 'Red racer', type: 'road' };
const bikesOf = async (customer) => (await customer.call(listBikes)).items;

test('a repeat gets the first answer and changes nothing', async () => {
  const customer = await aCustomer(server);
  const first = await customer.send(addBike, { body, key });
  const repeat = await customer.send(addBike, { body: { type: 'road', label: 'Red racer' }, key });

  expect([repeat.status, repeat.body]).toEqual([201, first.body]);
  expect(await bikesOf(customer)).toHaveLength(1);
});

test('repeats sent at once take effect once, and all get that answer', async () => {
  const { order, staff, read } = await anOrder(server);
  const input = { params: order, body: { note: 'Waiting for parts.' }, key };

  const answers = await Promise.all(
    Array.from({ length: 15 }, () => staff.call(action.addNote, input)),
  );

  expect(answers).toEqual(Array(15).fill(answers[0]));
  expect((await read()).events.map(({ step }) => step)).toEqual(['book', 'note']);
});

test('a repeat still gets the first answer after the order has moved on', async () => {
  const { order, staff, read } = await anOrder(server);
  const first = await staff.call(action.accept, { params: order, key });
  await staff.on(order, action.reject, { reason: 'Called off.' });

  expect(await staff.call(action.accept, { params: order, key })).toEqual(first);
  expect((await read()).status).toBe('rejected');
});

test('a refused command does not go through when it is repeated later', async () => {
  const { order, staff, read } = await anOrder(server, 'requested', { handover: 'self_dropoff' });
  const first = await staff.refused(action.receive, { params: order, key });
  await staff.on(order, action.accept);

  expect(await staff.refused(action.receive, { params: order, key })).toEqual(first);
  expect((await read()).status).toBe('accepted');
});

test('the same key with another body is refused', async () => {
  const customer = await aCustomer(server);
  await customer.call(addBike, { body, key });
  const problem = await customer.refused(addBike, { body: { ...body, label: 'Other' }, key });

  expect(problem).toMatchObject({ status: 422, code: 'idempotency_key_reused' });
  expect(await bikesOf(customer)).toHaveLength(1);
});

test('the same key for another order is refused', async () => {
  const { order, workshop, staff } = await anOrder(server);
  const other = await anOrder(server, 'requested', { workshop });
  await staff.call(action.accept, { params: order, key });

  const problem = await staff.refused(action.accept, { params: other.order, key });

  expect(problem.code).toBe('idempotency_key_reused');
  expect((await other.read()).status).toBe('requested');
});

test('keys are per user', async () => {
  for (const customer of [await aCustomer(server), await aCustomer(server)]) {
    expect((await customer.call(addBike, { body, key })).ownerId).toBe(customer.id);
  }
});

test('input that was not valid does not use up its key', async () => {
  const customer = await aCustomer(server);
  await customer.refused(addBike, { body: { ...body, label: '' }, key });
  expect(await customer.call(addBike, { body, key })).toMatchObject(body);
});

test('without a key, each request counts', async () => {
  const customer = await aCustomer(server);
  await customer.call(addBike, { body, key: null });
  await customer.call(addBike, { body, key: null });
  expect(await bikesOf(customer)).toHaveLength(2);
});

test('an overlong key is refused, with the limit', async () => {
  const customer = await aCustomer(server);
  const problem = await customer.refused(addBike, { body, key: 'k'.repeat(201) });
  expect(problem).toMatchObject({ status: 400, detail: expect.stringContaining('200') });
});
