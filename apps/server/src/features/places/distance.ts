import type { Position } from '@bike-repair/core/contract/places';
import { limits } from '@bike-repair/core/limits';
import { only } from '#platform/database/query.ts';
import type { Services } from '#platform/services.ts';

/** The kilometres from `origin` to each place, to the nearest ten metres. */
export async function distancesTo(
  { distance }: Services,
  origin: Position,
  places: readonly Position[],
) {
  return (await distance.kilometres(origin, places)).map((km) => Math.round(km * 100) / 100);
}

export async function withDistance<Place extends Position>(
  services: Services,
  origin: Position,
  place: Place,
): Promise<Place & { distanceKm: number }> {
  return { ...place, distanceKm: only(await distancesTo(services, origin, [place])) };
}

/** Whether a position can belong to the postal code with this centre. */
export async function liesNear(services: Services, centre: Position, position: Position) {
  return only(await distancesTo(services, centre, [position])) <= limits.pinFromPostalCodeKm;
}
