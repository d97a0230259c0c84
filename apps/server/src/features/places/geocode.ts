import type { AddressDetails } from '@bike-repair/core/contract/places';
import type { GeocodedPlace } from '#adapters/geocoder/geocoder.ts';
import type { Services } from '#platform/services.ts';

/** A geocoder that is slow or down has found nothing: the pin or the postal code takes over. */
export const orNothing = ({ log }: Services, answer: Promise<GeocodedPlace[]>) =>
  answer.catch((error: unknown): GeocodedPlace[] => {
    // Only the kind of fault, as its message may quote an address.
    log.warn({ fault: error instanceof Error && error.name }, 'The geocoder gave no answer');
    return [];
  });

export const lineOf = ({ street, houseNumber }: GeocodedPlace): string =>
  houseNumber ? `${street} ${houseNumber}` : street;

/** Makes `Uhlandstr. 15 A` and `Uhlandstraße 15a` alike. */
export const simplified = (text: string): string =>
  text
    .toLowerCase()
    .replace(/stra(ß|ss)e/g, 'str')
    .replaceAll('å', 'aa')
    .normalize('NFD')
    .replace(/[^\p{L}\d]/gu, '');

/** The geocoder guesses freely, so only the very street in the very postal code is believed. */
export async function geocode(services: Services, address: AddressDetails) {
  const { line, postalCode, city, country } = address;
  // Floor and door follow the house number, and only mislead the search.
  const house = /^\D+\d+(?: ?\p{L}(?!\p{L}))?/u.exec(line)?.[0] ?? line;
  const street = house.replace(/\d.*/, '');
  const text = `${house}, ${postalCode} ${city}`;
  const found = await orNothing(
    services,
    services.geocoder.search({ text, country, near: address }),
  );
  const onStreet = found.filter(
    (place) => place.postalCode === postalCode && simplified(place.street) === simplified(street),
  );
  return onStreet.find((place) => simplified(lineOf(place)) === simplified(house)) ?? onStreet[0];
}
