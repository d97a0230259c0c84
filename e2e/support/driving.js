import { addBike } from '@bike-repair/core/contract/bikes';
import { schedulePickup, scheduleReturn } from '@bike-repair/core/contract/order-actions';
import { north, report } from '../../apps/server/test/driving.js';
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
