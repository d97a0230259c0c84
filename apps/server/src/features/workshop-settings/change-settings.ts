import { changeSettings, type SettingChanges } from '@bike-repair/core/contract/workshop-settings';
import { problem, refuse, Refusal } from '@bike-repair/core/problem';
import { placeAddress } from '#features/places/index.ts';
import { findWorkshop, openingHoursFault, type WorkshopRow } from '#features/workshops/index.ts';
import { workshopIdOf } from '#platform/auth/scope.ts';
import { stagedRoute } from '#platform/http/route.ts';
import type { Services } from '#platform/services.ts';
import { readSettings } from './read-settings.ts';

const fieldsOfAddress: Record<string, string> = { line: 'address', lat: 'position' };

/** A new address moves the workshop, unless a pin comes with it. The same address keeps its pin. */
async function placeOf(services: Services, workshop: WorkshopRow, changes: SettingChanges) {
  const { address = workshop.address, postalCode = workshop.postalCode, position } = changes;
  if (!position && address === workshop.address && postalCode === workshop.postalCode) return {};
  try {
    const { country } = workshop;
    const typed = { line: address, postalCode, country, ...position, accessNotes: null };
    const { lat, lng, city, postalCode: code } = await placeAddress(services, typed);
    return { address, postalCode: code, city, lat, lng };
  } catch (error) {
    if (!(error instanceof Refusal && error.field)) throw error;
    return refuse(error.problem, fieldsOfAddress[error.field] ?? error.field);
  }
}

export const changeSettingsRoute = stagedRoute(changeSettings, async (context, commit) => {
  const { address, postalCode, position, ...plain } = context.body;
  const workshop = await findWorkshop(context, workshopIdOf(context.caller));
  const fault = plain.openingHours && openingHoursFault(plain.openingHours, workshop.country);
  if (fault) refuse(problem(422, 'opening_hours_unreadable', fault), 'openingHours');

  const changes = { ...plain, ...(await placeOf(context, workshop, context.body)) };
  return commit(async (inside) => {
    if (Object.keys(changes).length > 0) {
      await inside.db('workshops').where({ id: workshop.id }).update(changes);
    }
    return readSettings(inside);
  });
});
