import { addBike } from '@bike-repair/core/contract/bikes';
import { aCustomer, anAddress } from './fixtures.js';

/** Someone with a saved bicycle and a saved address. */
export async function aReturningCustomer(server, address) {
  const customer = await aCustomer(server);
  await customer.call(addBike, { body: { label: 'Blue city bike', type: 'city' } });
  await anAddress(customer, address);
  return customer;
}

/** The options of a device that shares its location. */
export const locatedAt = ({ lat, lng }) => ({
  permissions: ['geolocation'],
  geolocation: { latitude: lat, longitude: lng },
});
