import {
  answerDamageReport,
  getTransportAlerts,
  listDamageReports,
  reportDamage,
  settleRefusedHandover,
} from '@bike-repair/core/contract/incidents';
import * as action from '@bike-repair/core/contract/order-actions';
import { getPhoto, photoUrlOf } from '@bike-repair/core/contract/photos';
import { deleteMe } from '@bike-repair/core/contract/privacy';
import { getWhereabouts } from '@bike-repair/core/contract/tracking';
import { report, titlesFor } from '#test/driving.js';
import { anAppointment, anOrder } from '#test/orders.js';
import { aCustomer, aWorkshop } from '#test/people.js';
import { aPhoto } from '#test/photos.js';
import { useServer } from '#test/use-server.js';

const server = useServer();
const refusedFor = async (staff) => (await staff.call(getTransportAlerts)).refusedHandovers;

describe('a refused handover', () => {
  async function collectedAfter(change) {
    const cast = await anOrder(server, 'pickup_scheduled');
    await change(cast);
    const { id: photoId } = await aPhoto(cast.driver);
    const outcome = await report(server, cast.driver, cast.order.legs[0], 'handed_over', {
      photoId,
    });
    const [alert] = await refusedFor(cast.staff);
    return { ...cast, outcome, alert, photoUrl: photoUrlOf(photoId) };
  }
  const cancelling = ({ customer, order }) => customer.on(order, action.cancel);

  test('is told to all three, and stays on the board until the bicycle is back', async () => {
    const { order, customer, staff, driver, outcome, alert, photoUrl, read } =
      await collectedAfter(cancelling);

    expect(outcome).toBe('refused');
    expect(alert).toMatchObject({ orderId: order.id, driverName: 'Test Driver', photoUrl });
    for (const person of [customer, staff, driver]) {
      expect(await titlesFor(server, person)).toContain('The driver missed a change of plan');
    }
    expect((await customer.on(order, getWhereabouts)).place).toBe('van');
    const goOn = { outcome: 'order_goes_on' };
    expect((await staff.refusedOn(alert, settleRefusedHandover, goOn)).code).toBe('order_ended');

    await staff.on(alert, settleRefusedHandover, { outcome: 'back_with_owner' });

    expect(await refusedFor(staff)).toEqual([]);
    expect((await customer.on(order, getWhereabouts)).place).toBe('owner');
    expect(await read()).toMatchObject({ status: 'cancelled', payments: [] });
  });

  test('of a leg that was moved can count after all, with the driver’s photo', async () => {
    const { staff, driver, outcome, alert, photoUrl, read } = await collectedAfter((cast) =>
      cast.staff.on(cast.order, action.schedulePickup, anAppointment(server, cast.manager)),
    );
    expect(outcome).toBe('refused');

    await staff.on(alert, settleRefusedHandover, { outcome: 'order_goes_on' });

    const after = await read();
    expect(after).toMatchObject({ status: 'picked_up', driverId: driver.id });
    expect(after.events.at(-1)).toMatchObject({ photoUrl, occurredAt: alert.occurredAt });
  });

  test('of a delivery that was called off is one alert, however many reports it had', async () => {
    const { order, customer, staff, driver } = await anOrder(server, 'ready');
    const { legs } = await staff.on(order, action.scheduleReturn, anAppointment(server, driver));
    await customer.on(order, action.chooseReturn, { returnMethod: 'self_collect' });

    await report(server, driver, legs.at(-1), 'set_out');
    await report(server, driver, legs.at(-1), 'handed_over');

    expect(await refusedFor(staff)).toMatchObject([{ legKind: 'return', kind: 'handed_over' }]);
  });

  test('keeps its customer from deleting the address that the bicycle must go back to', async () => {
    const { customer, staff, alert } = await collectedAfter(cancelling);
    expect((await customer.refused(deleteMe)).status).toBe(409);

    await staff.on(alert, settleRefusedHandover, { outcome: 'back_with_owner' });

    expect((await customer.send(deleteMe)).status).toBe(204);
  });

  test('is no other workshop’s business', async () => {
    const { alert } = await collectedAfter(cancelling);
    const { staff } = await aWorkshop(server);

    expect(await refusedFor(staff)).toEqual([]);
    const body = { outcome: 'back_with_owner' };
    expect((await staff.refusedOn(alert, settleRefusedHandover, body)).status).toBe(404);
  });
});

describe('transport damage', () => {
  const description = 'The top tube has a new scratch.';

  test('reaches the workshop with photos and the leg’s record, and gets an answer', async () => {
    const { order, customer, staff } = await anOrder(server, 'delivered');
    const photo = await aPhoto(customer);

    await customer.on(order, reportDamage, { description, photos: [photo.id] });

    const { damageReports } = await staff.call(getTransportAlerts);
    const record = order.documents.find(({ subjectId }) => subjectId === order.legs.at(-1).id);
    expect(damageReports).toMatchObject([
      { description, legKind: 'return', photoUrls: [photoUrlOf(photo.id)], recordId: record.id },
    ]);
    expect((await staff.send(getPhoto, { params: photo })).status).toBe(200);
    expect(await titlesFor(server, staff)).toContain('Transport damage reported');

    const answer = 'We have passed it to our insurer.';
    await staff.on(damageReports[0], answerDamageReport, { answer });

    expect((await staff.call(getTransportAlerts)).damageReports).toEqual([]);
    expect((await customer.on(order, listDamageReports)).items).toMatchObject([{ answer }]);
  });

  test('cannot be reported before a driver has had the bicycle', async () => {
    const { order, customer } = await anOrder(server, 'pickup_scheduled');
    expect((await customer.refusedOn(order, reportDamage, { description })).code).toBe(
      'not_carried',
    );
  });

  test('is hidden from other customers and workshops', async () => {
    const { order, customer } = await anOrder(server, 'at_workshop');
    const damage = await customer.on(order, reportDamage, { description });
    const [stranger, { staff }] = [await aCustomer(server), await aWorkshop(server)];

    expect((await stranger.refusedOn(order, listDamageReports)).status).toBe(404);
    expect((await stranger.refusedOn(order, reportDamage, { description })).status).toBe(404);
    expect((await staff.refusedOn(damage, answerDamageReport, { answer: 'No.' })).status).toBe(404);
  });
});
