import * as action from '@bike-repair/core/contract/order-actions';
import { anAppointment, anOrder } from '#test/orders.js';
import { useServer } from '#test/use-server.js';

const server = useServer();

describe.each([
  ['reject', 'requested', 'staff', action.reject],
  ['cancel by staff', 'pickup_scheduled', 'staff', action.cancel],
  ['fail-attempt', 'pickup_scheduled', 'driver', action.failAttempt],
  ['no-repair', 'at_workshop', 'staff', action.noRepair],
  ['close', 'at_workshop', 'manager', action.close],
])('%s', (_, status, role, endpoint) => {
  test('needs a reason, which the customer reads on the timeline', async () => {
    const { order, read, [role]: person } = await anOrder(server, status);

    const problem = await person.refusedOn(order, endpoint, { reason: '  ' });
    expect(problem).toMatchObject({ status: 422, fields: { reason: 'Fill this in.' } });

    await person.on(order, endpoint, { reason: 'The frame is cracked.' });
    expect((await read()).events.at(-1).note).toBe('The frame is cracked.');
  });
});

test('a refusal says what the order is waiting for', async () => {
  const { order, staff } = await anOrder(server, 'quote_sent');
  expect(await staff.refusedOn(order, action.markReady)).toMatchObject({
    code: 'wrong_state',
    detail: 'That is not possible now. A quote is waiting for an answer.',
  });
});

test('of commands that exclude each other, sent at once, exactly one is taken', async () => {
  const { order, customer, staff, manager, read } = await anOrder(server);
  const input = { params: order, body: { reason: 'Called off.' } };

  const answers = await Promise.all([
    customer.send(action.cancel, input),
    staff.send(action.reject, input),
    manager.send(action.cancel, input),
    manager.send(action.reject, input),
  ]);

  expect(answers.map(({ status }) => status).sort()).toEqual([200, 409, 409, 409]);
  expect((await read()).events).toHaveLength(2);
});

describe('scheduling', () => {
  test('refuses a time that is over, or that ends before it starts', async () => {
    const { order, staff, driver } = await anOrder(server, 'accepted');
    const { start, end, driverId } = anAppointment(server, driver);
    const fieldsFor = async (time) =>
      (await staff.refusedOn(order, action.schedulePickup, { driverId, ...time })).fields;

    expect((await fieldsFor({ start: end, end: start })).end).toContain('after the start');
    server.clock.advanceMinutes(180);
    expect((await fieldsFor({ start, end })).end).toContain('passed');
  });

  test('a mechanic can drive, and a new time replaces the old one', async () => {
    const { order, staff } = await anOrder(server, 'pickup_scheduled');
    const { legs } = await staff.on(order, action.schedulePickup, anAppointment(server, staff));
    expect(legs).toMatchObject([
      { state: 'cancelled' },
      { state: 'scheduled', driverId: staff.id },
    ]);
  });

  test.each([action.cancel, action.switchToDropoff])('$action calls off the leg', async (step) => {
    const { order, staff } = await anOrder(server, 'pickup_scheduled');
    const { legs } = await staff.on(order, step, { reason: 'By phone.' });
    expect(legs).toMatchObject([{ state: 'cancelled' }]);
  });
});

describe('handing over', () => {
  test('takes the customer’s code, however it is spaced, and no other', async () => {
    const { order, staff } = await anOrder(server, 'ready_for_collection');
    const refusal = (body) => staff.refusedOn(order, action.handOver, body);

    expect((await refusal({})).code).toBe('code_or_note_required');
    expect((await refusal({ code: '0000' })).code).toBe('wrong_collection_code');

    const code = [...order.collectionCode].join(' ');
    expect((await staff.on(order, action.handOver, { code })).status).toBe('collected');
  });

  test('without the code, staff’s note goes on the timeline', async () => {
    const { order, staff } = await anOrder(server, 'ready_for_collection');
    const { events } = await staff.on(order, action.handOver, { note: 'Showed an ID card.' });
    expect(events.at(-1)).toMatchObject({ status: 'collected', note: 'Showed an ID card.' });
  });
});

test('closing an order withdraws its open quotes and keeps the reason', async () => {
  const { order, manager } = await anOrder(server, 'quote_sent');
  expect(await manager.on(order, action.close, { reason: 'Abandoned.' })).toMatchObject({
    closeReason: 'Abandoned.',
    quotes: [{ state: 'withdrawn' }],
  });
});
