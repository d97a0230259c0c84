import type { AddressDetails, AddressInput } from '@bike-repair/core/contract/places';
import { refuse } from '@bike-repair/core/problem';
import type { Services } from '#platform/services.ts';
import { placeProblems } from './messages.ts';
import { findPostcode } from './postcodes.ts';

/** Finds where a typed address is: by the customer's pin, else by its postal code's centre. */
export async function placeAddress(
  services: Services,
  input: AddressInput,
): Promise<AddressDetails> {
  const { line, country, lat, lng, accessNotes } = input;
  const postcode =
    (await findPostcode(services, country, input.postalCode)) ??
    refuse(placeProblems.postalCodeNotFound(422), 'postalCode');
  const written = { line, postalCode: postcode.code, city: postcode.place, country, accessNotes };
  return typeof lat === 'number' && typeof lng === 'number'
    ? { ...written, lat, lng, placedBy: 'pin' }
    : { ...written, lat: postcode.lat, lng: postcode.lng, placedBy: 'postal_code' };
}
