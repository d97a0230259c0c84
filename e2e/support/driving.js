import { addBike } from '@bike-repair/core/contract/bikes';
import { schedulePickup, scheduleReturn } from '@bike-repair/core/contract/order-actions';
import { north, report } from '../../apps/server/test/driving.js';
import { aPicture } from '../../apps/server/test/photos.js';
import { aCustomer, anAddress, anAppointment, anOrder } from './fixtures.js';

export { north, report };

/** A stop on the workshop's driver's run, due now, so many kilometres north of the workshop. */
export async function aStop(server, workshop, details = {}) {
  const { kind = 'pickup', km = 1, window, bike = {}, ...address } = details;
  const customer = await aCustomer(server);
  const { id: pickupAddressId } = await anAddress(customer, { ...north(km), ...address });
  const body = { label: 'Blue city bike', type: 'city', ...bike };
  const { id: bikeId } = await customer.call(addBike, { body });
  const [status, schedule] =
    kind === 'pickup' ? ['accepted', schedulePickup] : ['ready', scheduleReturn];
  const cast = await anOrder(server, status, { customer, workshop, pickupAddressId, bikeId });
  const appointment = { ...anAppointment(server, workshop.driver), ...window };
  const { legs } = await workshop.staff.on(cast.order, schedule, appointment);
  return { ...cast, leg: legs.at(-1) };
}

/** A button by its whole name, since "Collected" and "Set out" also occur in longer ones. */
export const press = (page, name) => page.getByRole('button', { name, exact: true }).click();

export async function addPhoto(page, colour) {
  const buffer = await aPicture({ colour }).jpeg().toBuffer();
  const choosing = page.waitForEvent('filechooser');
  await press(page, 'Add photo');
  await (await choosing).setFiles({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer });
}
