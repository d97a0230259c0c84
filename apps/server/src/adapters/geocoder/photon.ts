import { country } from '@bike-repair/core/contract/fields';
import type { Position } from '@bike-repair/core/contract/places';
import type { Country } from '@bike-repair/core/countries';
import * as v from 'valibot';
import type { GeocodedPlace, Geocoder } from './geocoder.ts';

/** West, south, east, north. Every Photon release takes `bbox`; only new ones take a country. */
const bounds: Record<Country, string> = { dk: '8,54.5,15.3,57.8', de: '5.8,47.2,15.1,55.1' };

const reply = v.object({ features: v.array(v.unknown()) });
const feature = v.object({
  geometry: v.object({ coordinates: v.tuple([v.number(), v.number()]) }),
  properties: v.object({
    type: v.optional(v.string()),
    name: v.optional(v.string()),
    street: v.optional(v.string()),
    housenumber: v.optional(v.string()),
    postcode: v.string(),
    city: v.optional(v.string(), ''),
    countrycode: country,
  }),
});

/** Leaves out what is no address: towns, lakes, and whatever lies in another country. */
function toPlaces(found: unknown): GeocodedPlace[] {
  const parsed = v.safeParse(feature, found);
  if (!parsed.success) return [];
  const { geometry, properties } = parsed.output;
  const street = properties.type === 'street' ? properties.name : properties.street;
  if (!street) return [];
  const { housenumber: houseNumber, postcode: postalCode, city, countrycode } = properties;
  const [lng, lat] = geometry.coordinates;
  return [{ street, houseNumber, postalCode, city, country: countrycode, lat, lng }];
}

const focusOn = ({ lat, lng }: Position) => ({ lat: String(lat), lon: String(lng) });

/** `url` is the server's root, such as `http://localhost:2322`. */
export function photonGeocoder(url: string, { timeoutMs = 1500 } = {}): Geocoder {
  async function ask(path: string, parameters: Record<string, string>) {
    const query = new URLSearchParams({ ...parameters, limit: '10' }).toString();
    const response = await fetch(`${url.replace(/\/+$/, '')}/${path}?${query}`, {
      signal: AbortSignal.timeout(timeoutMs),
    });
    const body = await response.text();
    if (!response.ok) throw new Error(`Photon answered ${response.status}`);
    return v.parse(reply, JSON.parse(body)).features.flatMap(toPlaces);
  }

  return {
    async search({ text, country, near }) {
      const places = await ask('api', {
        q: text,
        bbox: bounds[country],
        ...(near && focusOn(near)),
      });
      return places.filter((place) => place.country === country);
    },
    around: (position) => ask('reverse', { ...focusOn(position), radius: '0.2' }),
  };
}
