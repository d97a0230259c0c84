import type {
  AddressDetails,
  AddressInput,
  Position,
  PlaceQuery,
} from '@bike-repair/core/contract/places';
import type { Country } from '@bike-repair/core/countries';
import { refuse } from '@bike-repair/core/problem';
import type { Services } from '#platform/services.ts';
import { liesNear } from './distance.ts';
import { geocode, simplified } from './geocode.ts';
import { placeProblems } from './messages.ts';
import { findPostcode, type Postcode } from './postcodes.ts';

export function pinOf({ lat, lng }: Pick<AddressInput, 'lat' | 'lng'>): Position | undefined {
  if (typeof lat === 'number' && typeof lng === 'number') return { lat, lng };
  if (typeof lat === 'number') refuse(placeProblems.halfAPosition, 'lng');
  if (typeof lng === 'number') refuse(placeProblems.halfAPosition, 'lat');
  return undefined;
}

const knownPostcode = async (services: Services, country: Country, typed: string) =>
  (await findPostcode(services, country, typed)) ??
  refuse(placeProblems.postalCodeNotFound(422), 'postalCode');

/** The position that a query gives, else the centre of its postal code. */
export async function positionOf(services: Services, where: PlaceQuery): Promise<Position> {
  const { country, postalCode } = where;
  return (
    pinOf(where) ??
    knownPostcode(
      services,
      country ?? refuse(placeProblems.whereaboutsMissing, 'country'),
      postalCode ?? refuse(placeProblems.whereaboutsMissing, 'postalCode'),
    )
  );
}

/** True of `8000 Aarhus C`, `DK-8000`, `Aarhus` and `12`, none of which a driver could find. */
function lacksStreet(line: string, { code, place }: Postcode): boolean {
  if (/^(?:d[ke]?[\s-]*)?\d{4,5}\D*$/i.test(line)) return true;
  const rest = simplified(line.replace(code, ''));
  const town = place.replace(/ \p{Lu}{1,2}$/u, '');
  return !/\p{L}/u.test(rest) || [place, town].map(simplified).includes(rest);
}

/**
 * Finds where a typed address is: by its pin, else by the geocoder, else by its postal code's
 * centre. It may ask an outside service, so call it before the transaction.
 */
export async function placeAddress(
  services: Services,
  input: AddressInput,
): Promise<AddressDetails> {
  const { line, country, accessNotes } = input;
  const postcode = await knownPostcode(services, country, input.postalCode);
  if (lacksStreet(line, postcode)) refuse(placeProblems.streetMissing, 'line');
  const { code: postalCode, place: city, lat, lng } = postcode;
  const written = { line, postalCode, city, country, accessNotes };

  const pin = pinOf(input);
  if (pin) {
    if (!(await liesNear(services, postcode, pin))) refuse(placeProblems.pinTooFar, 'lat');
    return { ...written, ...pin, placedBy: 'pin' };
  }
  const atCentre = { ...written, lat, lng, placedBy: 'postal_code' } as const;
  const found = await geocode(services, atCentre);
  return found ? { ...written, lat: found.lat, lng: found.lng, placedBy: 'geocoder' } : atCentre;
}
