import * as v from 'valibot';
import { countries } from '../countries.ts';
import { endpoint } from './endpoint.ts';
import { country, latitude, longitude, optionalText, pageOf, paging, text } from './fields.ts';

export const position = v.object({ lat: v.number(), lng: v.number() });
export type Position = v.InferOutput<typeof position>;

export const typedPostalCode = text(1, 20);

export const getPostcode = endpoint({
  method: 'GET',
  path: '/api/postcodes/:country/:code',
  summary: 'A postal code’s place and centre',
  access: 'public',
  params: v.object({ country, code: typedPostalCode }),
  response: v.object({ code: v.string(), place: v.string(), ...position.entries }),
});

/** What an order copies from a saved address. */
export const addressDetails = v.object({
  line: v.string(),
  postalCode: v.string(),
  city: v.string(),
  country: v.picklist(countries),
  ...position.entries,
  placedBy: v.picklist(['pin', 'geocoder', 'postal_code']),
  accessNotes: v.nullable(v.string()),
});
export type AddressDetails = v.InferOutput<typeof addressDetails>;

export const address = v.object({ id: v.string(), ownerId: v.string(), ...addressDetails.entries });
export type Address = v.InferOutput<typeof address>;

export const addressInput = v.object({
  line: text(1, 200),
  postalCode: typedPostalCode,
  country,
  lat: v.nullish(latitude),
  lng: v.nullish(longitude),
  accessNotes: optionalText(300),
});
export type AddressInput = v.InferOutput<typeof addressInput>;

export const listAddresses = endpoint({
  method: 'GET',
  path: '/api/addresses',
  summary: 'The customer’s saved addresses',
  access: ['customer'],
  query: v.object(paging),
  response: pageOf(address),
});

export const addAddress = endpoint({
  method: 'POST',
  path: '/api/addresses',
  summary: 'Save an address',
  access: ['customer'],
  body: addressInput,
  response: address,
  creates: true,
});
