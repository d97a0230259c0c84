import { cancel, schedulePickup } from '@bike-repair/core/contract/order-actions';
import { getRun, listRuns } from '@bike-repair/core/contract/run';
import { aPickup, at, report, runOf } from '#test/driving.js';
import { aCustomer, aWorkshop } from '#test/people.js';
import { useServer } from '#test/use-server.js';

const server = useServer();
let workshop;
beforeEach(async () => {
  server.clock.set(at('08:00'));
  workshop = await aWorkshop(server);
});

const pickup = (start, end, more) =>
  aPickup(server, workshop, { start: at(start), end: at(end), ...more });
const idsOf = (...pickups) => pickups.map(({ leg }) => leg.id);
const stopIds = ({ items }) => items.map(({ id }) => id);

test('a driver gets their own stops in time order, with what they need at the door', async () => {
  const late = await pickup('13:00', '15:00');
  const early = await pickup('09:00', '11:00', { km: 5 });
  await pickup('09:00', '11:00', { driver: workshop.staff });
  const cancelled = await pickup('11:00', '13:00');
  await cancelled.customer.on(cancelled.order, cancel);

  const run = await runOf(workshop.driver);

  expect(stopIds(run)).toEqual(idsOf(early, late));
  expect(run.items[0]).toMatchObject({
    kind: 'pickup',
    address: { line: 'Nørregade 12B, 3. th.' },
    contact: { name: 'Test Customer', phone: '+45 00 00 00 01' },
    bike: { type: 'city' },
  });
  expect(run.suggestion).toBeNull();
});

test('the day is the workshop’s, also just after midnight in summer time', async () => {
  const night = { start: at('00:15', '2027-03-31'), end: at('01:00', '2027-03-31') };
  const tomorrow = await aPickup(server, workshop, night);

  expect(stopIds(await runOf(workshop.driver))).toEqual([]);
  expect(stopIds(await runOf(workshop.driver, '2027-03-31'))).toEqual(idsOf(tomorrow));
});

test('a stop left over from yesterday stays on the run, also once it is done', async () => {
  const leftOver = await pickup('15:00', '17:00');
  const finished = await pickup('13:00', '15:00');
  await report(server, workshop.driver, finished.leg, 'handed_over');
  server.clock.set(at('01:00', '2027-03-31'));

  expect(stopIds(await runOf(workshop.driver))).toEqual(idsOf(leftOver));
  await report(server, workshop.driver, leftOver.leg, 'handed_over');
  expect((await runOf(workshop.driver)).items).toMatchObject([{ state: 'done' }]);
});

test('stops with the same window come in the shortest order', async () => {
  const [far, near, middle] = [
    await pickup('09:00', '11:00', { km: 6 }),
    await pickup('09:00', '11:00', { km: 2 }),
    await pickup('09:00', '11:00', { km: 4 }),
  ];

  expect(stopIds(await runOf(workshop.driver))).toEqual(idsOf(near, middle, far));
});

test('a shorter way is suggested only among windows that overlap', async () => {
  const far = await pickup('09:00', '11:00', { km: 6 });
  const onTheWay = await pickup('10:00', '12:00', { km: 2 });
  const afternoon = await pickup('13:00', '15:00', { km: 7 });

  const run = await runOf(workshop.driver);

  expect(stopIds(run)).toEqual(idsOf(far, onTheWay, afternoon));
  expect(run.suggestion).toEqual({ legIds: idsOf(onTheWay, far, afternoon), savesKm: 8 });
});

test('staff see each driver’s day, and move a stop to someone else', async () => {
  const { order, leg } = await pickup('09:00', '11:00');
  const stopsPerPerson = async () =>
    (await workshop.staff.call(listRuns)).items.map(({ name, stops }) => [name, stops.length]);
  expect(await stopsPerPerson()).toEqual([
    ['Test Driver', 1],
    ['Test Manager', 0],
    ['Test Mechanic', 0],
  ]);

  const { start, end } = leg;
  await workshop.staff.on(order, schedulePickup, { driverId: workshop.manager.id, start, end });

  expect(await stopsPerPerson()).toEqual([
    ['Test Driver', 0],
    ['Test Manager', 1],
    ['Test Mechanic', 0],
  ]);
});

test('a customer has no run, and a driver does not see the others’', async () => {
  expect((await (await aCustomer(server)).refused(getRun)).status).toBe(403);
  expect((await workshop.driver.refused(listRuns)).status).toBe(403);
});

test('a date that does not exist is named as the fault', async () => {
  const problem = await workshop.driver.refused(getRun, { query: { date: '2027-02-30' } });
  expect(Object.keys(problem.fields)).toEqual(['date']);
});
