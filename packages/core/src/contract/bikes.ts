import * as v from 'valibot';
import { endpoint } from './endpoint.ts';
import { id, optionalText, pageOf, paging, text } from './fields.ts';

export const bikeTypes = ['city', 'road', 'mtb', 'e_bike', 'cargo', 'child', 'other'] as const;
export type BikeType = (typeof bikeTypes)[number];

/** What an order copies from a saved bicycle. */
export const bikeDetails = v.object({
  label: v.string(),
  type: v.picklist(bikeTypes),
  brand: v.nullable(v.string()),
  photoUrl: v.nullable(v.string()),
});

export const bike = v.object({ id: v.string(), ownerId: v.string(), ...bikeDetails.entries });
export type Bike = v.InferOutput<typeof bike>;

export const bikeInput = v.object({
  label: text(1, 60),
  type: v.picklist(bikeTypes),
  brand: optionalText(60),
  photoId: v.nullish(id),
});

export const listBikes = endpoint({
  method: 'GET',
  path: '/api/bikes',
  summary: 'The customer’s saved bicycles',
  access: ['customer'],
  query: v.object(paging),
  response: pageOf(bike),
});

export const addBike = endpoint({
  method: 'POST',
  path: '/api/bikes',
  summary: 'Save a bicycle',
  access: ['customer'],
  body: bikeInput,
  response: bike,
  creates: true,
});
