import { addBike } from '@bike-repair/core/contract/bikes';
import {
  acceptAndSchedule,
  findJobs,
  getBoard,
  getJobByNumber,
} from '@bike-repair/core/contract/board';
import { markMessagesRead, sendMessage } from '@bike-repair/core/contract/conversation';
import * as action from '@bike-repair/core/contract/order-actions';
import { anAppointment, anOrder } from '#test/orders.js';
import { aCustomer, aWorkshop } from '#test/people.js';
import { useServer } from '#test/use-server.js';

const server = useServer();
const numbersOf = ({ items }) => items.map((job) => job.number);

describe('the board', () => {
  test('holds the workshop’s open jobs, the longest wait first', async () => {
    const workshop = await aWorkshop(server);
    const { staff, driver } = workshop;
    const movedOn = await anOrder(server, 'requested', { workshop });
    const untouched = await anOrder(server, 'requested', { workshop });
    await anOrder(server, 'cancelled', { workshop });
    await anOrder(server, 'requested');
    server.clock.advanceMinutes(30);
    const time = anAppointment(server, driver);
    const scheduled = await staff.on(movedOn.order, acceptAndSchedule, time);

    const board = await staff.call(getBoard);

    expect(numbersOf(board)).toEqual([untouched.order.number, movedOn.order.number]);
    expect(board.items[1]).toMatchObject({
      waitingFor: 'pickup',
      customerName: 'Test Customer',
      customerPhone: '+45 00 00 00 01',
      bikeLabel: 'Blue city bike',
      nextLeg: { kind: 'pickup', start: time.start.toISOString(), driverName: 'Test Driver' },
    });
    expect(board.items[1].waitingSince).toBe(scheduled.updatedAt);
  });

  test('a note does not make a job look younger', async () => {
    const { order, staff } = await anOrder(server, 'at_workshop');
    server.clock.advanceMinutes(90);
    await staff.on(order, action.addNote, { note: 'Waiting for parts.' });

    expect((await staff.call(getBoard)).items[0].waitingSince).toBe(order.updatedAt);
  });

  test('marks a job whose open quote no longer fits the return', async () => {
    const { order, customer, staff } = await anOrder(server, 'quote_sent', {
      handover: 'self_dropoff',
    });
    expect((await staff.call(getBoard)).items[0].needsNewQuote).toBe(false);

    await customer.on(order, action.chooseReturn, { returnMethod: 'self_collect' });
    expect((await staff.call(getBoard)).items[0].needsNewQuote).toBe(true);
  });

  test('marks a customer’s message until one has read it, or anyone has answered', async () => {
    const { order, customer, staff, manager } = await anOrder(server);
    const isMarkedFor = async (person) => (await person.call(getBoard)).items[0].hasNewMessage;
    const message = await customer.on(order, sendMessage, { text: 'Is it ready by Friday?' });

    await staff.on(order, markMessagesRead, { messageId: message.id });
    await staff.on(order, sendMessage, { text: 'Do we have the parts?', internal: true });
    expect([await isMarkedFor(staff), await isMarkedFor(manager)]).toEqual([false, true]);

    await staff.on(order, sendMessage, { text: 'Yes.' });
    expect(await isMarkedFor(manager)).toBe(false);
  });

  test('is closed to customers and drivers', async () => {
    const { order, customer, driver } = await anOrder(server, 'pickup_scheduled');
    for (const person of [customer, driver]) {
      for (const endpoint of [getBoard, findJobs, getJobByNumber]) {
        const problem = await person.refused(endpoint, { params: { number: order.number } });
        expect(problem.status).toBe(403);
      }
    }
  });
});

describe('finding a job', () => {
  const shop = {};
  const find = async (search) => numbersOf(await shop.staff.call(findJobs, { query: { search } }));

  beforeAll(async () => {
    const workshop = await aWorkshop(server);
    const name = 'Søren Test-Müller';
    const customer = await aCustomer(server, { name, phone: '+45 00 98 76 54' });
    const bike = await customer.call(addBike, {
      body: { label: 'Ældre ladcykel', type: 'cargo', brand: 'Testmærke' },
    });
    const { order } = await anOrder(server, 'collected', { workshop, customer, bikeId: bike.id });
    await anOrder(server, 'requested', { workshop });
    await anOrder(server, 'requested', { customer, bikeId: bike.id });
    Object.assign(shop, { staff: workshop.staff, order });
  });

  test.each([
    'søren',
    'SØREN',
    'soeren mueller',
    '987654',
    '+4500987654',
    'ældre',
    'testmærke lad',
  ])('“%s” finds a finished job, and none of another workshop', async (search) =>
    expect(await find(search)).toEqual([shop.order.number]),
  );

  test('its number finds it', async () => {
    const { number, id } = shop.order;
    expect(await find(`#${number}`)).toEqual([number]);
    expect(await shop.staff.call(getJobByNumber, { params: { number } })).toMatchObject({ id });
  });

  test.each(['x*', 'søren|blue', '[a-z]', "' or true --"])(
    '“%s” is text, not a pattern',
    async (search) => expect(await find(search)).toEqual([]),
  );

  test('can leave out the jobs that the board already has', async () => {
    const found = await shop.staff.call(findJobs, { query: { search: 'test', only: 'finished' } });
    expect(numbersOf(found)).toEqual([shop.order.number]);
  });

  test('without a search, pages through every job, newest first', async () => {
    const first = await shop.staff.call(findJobs, { query: { limit: 1 } });
    const second = await shop.staff.call(findJobs, { query: { limit: 1, cursor: first.next } });
    expect(first.items[0].status).toBe('requested');
    expect(second).toMatchObject({ items: [{ status: 'collected' }], next: null });
  });

  test('another workshop’s tag, or no tag at all, is not found', async () => {
    const { staff } = await aWorkshop(server);
    for (const number of [shop.order.number, 'abc', '99999999999999999999']) {
      expect((await staff.refused(getJobByNumber, { params: { number } })).status).toBe(404);
    }
  });
});

describe('accepting with a time and a driver', () => {
  test('takes both steps', async () => {
    const { order, staff, driver } = await anOrder(server);
    const scheduled = await staff.on(order, acceptAndSchedule, anAppointment(server, driver));

    expect(scheduled).toMatchObject({ status: 'pickup_scheduled', driverId: driver.id });
    expect(scheduled.events.map(({ step }) => step)).toEqual(['book', 'accept', 'schedule-pickup']);
  });

  test('leaves the order new when the driver is another workshop’s', async () => {
    const { order, staff, read } = await anOrder(server);
    const time = anAppointment(server, (await aWorkshop(server)).driver);

    const problem = await staff.refusedOn(order, acceptAndSchedule, time);

    expect(problem).toMatchObject({ status: 404, fields: { driverId: expect.any(String) } });
    expect(await read()).toEqual(order);
  });

  test('leaves the order new when the customer brings the bicycle', async () => {
    const { order, staff, driver, read } = await anOrder(server, 'requested', {
      handover: 'self_dropoff',
    });
    const problem = await staff.refusedOn(order, acceptAndSchedule, anAppointment(server, driver));

    expect(problem.status).toBe(409);
    expect(await read()).toEqual(order);
  });
});
