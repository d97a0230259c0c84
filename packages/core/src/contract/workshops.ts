import * as v from 'valibot';
import { countries } from '../countries.ts';
import { position } from './places.ts';

export const skills = [
  'e_bike',
  'cargo',
  'gears',
  'brakes',
  'tyres',
  'wheels',
  'suspension',
  'road',
  'mtb',
  'child',
  'service',
] as const;
export type Skill = (typeof skills)[number];

export const insurance = v.object({
  insurer: v.string(),
  policyNumber: v.string(),
  cover: v.string(),
});
export type Insurance = v.InferOutput<typeof insurance>;

/** What is shown of a workshop wherever it is named. */
export const workshopCard = v.object({
  id: v.string(),
  name: v.string(),
  phone: v.string(),
  address: v.string(),
  postalCode: v.string(),
  city: v.string(),
  country: v.picklist(countries),
  ...position.entries,
  pickupRadiusKm: v.number(),
  insurance: v.nullable(insurance),
});
export type WorkshopCard = v.InferOutput<typeof workshopCard>;
