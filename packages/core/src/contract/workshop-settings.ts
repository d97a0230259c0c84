import * as v from 'valibot';
import { settingMessages } from '../messages/workshop-settings.ts';
import { staffRoles } from '../rules/roles.ts';
import { endpoint } from './endpoint.ts';
import { date, latitude, longitude, phone, text, wholeNumber } from './fields.ts';
import { typedPostalCode } from './places.ts';
import { say } from './validation.ts';
import { skills, workshopCard } from './workshops.ts';

/** What a workshop can lack, the gravest first. */
export const gaps = ['vatNumber', 'payments', 'insurance', 'skills', 'prices'] as const;
export type Gap = (typeof gaps)[number];

const workshopSettings = v.object({
  ...workshopCard.entries,
  skills: v.array(v.picklist(skills)),
  openingHours: v.string(),
  closedDates: v.array(v.string()),
  pickupsPerWindow: v.nullable(v.number()),
  pickupsPaused: v.boolean(),
  searchPaused: v.boolean(),
  vatNumber: v.nullable(v.string()),
  vatPercent: v.number(),
  /** False while the operator has disabled the workshop. */
  active: v.boolean(),
  missing: v.array(v.picklist(gaps)),
  /** The workshop's page, for its own site and its shop window. */
  publicLink: v.string(),
});
export type WorkshopSettings = v.InferOutput<typeof workshopSettings>;

const vatNumber = v.pipe(
  v.string(),
  v.toUpperCase(),
  v.transform((typed) => typed.replace(/^\s*CVR(?:[\s.-]*NR)?|[\s.:-]/g, '')),
  v.regex(/^(?:(?:DK)?\d{8}|(?:DE)?\d{9})$/, say(settingMessages.vatNumber)),
);

const distinct = <Item>(items: Item[]) => [...new Set(items)];

export const insuranceInput = v.object({
  insurer: text(1, 100),
  policyNumber: text(1, 60),
  cover: text(1, 200),
});

/** Each setting's rules, for the app's forms, the API and the operator's import alike. */
export const settingFields = {
  name: text(1, 100),
  phone,
  address: text(1, 200),
  postalCode: typedPostalCode,
  position: v.object({ lat: latitude, lng: longitude }),
  skills: v.pipe(v.array(v.picklist(skills)), v.transform(distinct)),
  pickupRadiusKm: v.pipe(v.number(), v.minValue(0), v.maxValue(100)),
  openingHours: text(1, 500),
  closedDates: v.pipe(v.array(date), v.maxLength(400), v.transform(distinct), v.sortItems()),
  pickupsPerWindow: v.nullable(wholeNumber(1, 100)),
  pickupsPaused: v.boolean(),
  searchPaused: v.boolean(),
  vatNumber,
  vatPercent: v.pipe(v.number(), v.minValue(0), v.maxValue(30)),
  insurance: v.nullable(insuranceInput),
};

const settingChanges = v.partial(v.object(settingFields));
export type SettingChanges = v.InferOutput<typeof settingChanges>;

export const getSettings = endpoint({
  method: 'GET',
  path: '/api/workshop',
  summary: 'The caller’s workshop, with what it still lacks',
  access: staffRoles,
  response: workshopSettings,
});

export const changeSettings = endpoint({
  method: 'PATCH',
  path: '/api/workshop',
  summary: 'Change the settings that are given, and keep the rest',
  access: ['manager'],
  body: settingChanges,
  response: workshopSettings,
});
