import type { Position } from '@bike-repair/core/contract/places';
import { only } from '#platform/database/query.ts';
import type { Services } from '#platform/services.ts';

/** A place with its distance from `origin`, to the nearest ten metres. */
export async function withDistance<Place extends Position>(
  { distance }: Services,
  origin: Position,
  place: Place,
): Promise<Place & { distanceKm: number }> {
  const km = only(await distance.kilometres(origin, [place]));
  return { ...place, distanceKm: Math.round(km * 100) / 100 };
}
