import type { Position } from '@bike-repair/core/contract/places';
import type { Country } from '@bike-repair/core/countries';

/** A house, or a whole street where `houseNumber` is missing. */
export interface GeocodedPlace extends Position {
  street: string;
  houseNumber: string | undefined;
  postalCode: string;
  city: string;
  country: Country;
}

export interface AddressSearch {
  text: string;
  country: Country;
  near?: Position | undefined;
}

/** Both give the best match first, and throw when the service is slow or down. */
export interface Geocoder {
  search(search: AddressSearch): Promise<GeocodedPlace[]>;
  around(position: Position): Promise<GeocodedPlace[]>;
}

export const noGeocoder: Geocoder = {
  search: () => Promise.resolve([]),
  around: () => Promise.resolve([]),
};
