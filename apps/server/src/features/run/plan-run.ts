import type { Position } from '@bike-repair/core/contract/places';
import type { Run, Stop } from '@bike-repair/core/contract/run';
import { isActiveLeg } from '@bike-repair/core/rules/order';
import { lengthOf, shortestPath, type Kilometres } from '@bike-repair/core/rules/shortest-path';
import { byWindow, overlappingGroups, sameWindowGroups } from '@bike-repair/core/rules/stops';
import type { Services } from '#platform/services.ts';

const worthSuggestingKm = 0.1;

/** The van is at the stop that it finished last, or else still at the workshop. */
function startingPoint(stops: readonly Stop[], workshop: Position): Position {
  const finishedAt = (stop?: Stop) => stop?.endedAt ?? '';
  const last = stops.reduce<Stop | undefined>(
    (latest, stop) => (finishedAt(stop) > finishedAt(latest) ? stop : latest),
    undefined,
  );
  return last?.address ?? workshop;
}

async function measure({ distance }: Services, places: readonly Position[]): Promise<Kilometres> {
  const table = await Promise.all(places.map((from) => distance.kilometres(from, places)));
  return (from, to) => table[from]?.[to] ?? Infinity;
}

/**
 * Keeps a day's stops in time order, where those with the same window take the shortest way.
 * If swapping stops whose windows merely overlap is shorter still, that becomes the suggestion.
 */
export async function planRun(
  services: Services,
  stops: Stop[],
  workshop: Position,
): Promise<Pick<Run, 'items' | 'suggestion'>> {
  const open = stops.filter(isActiveLeg);
  const groups = overlappingGroups(open);
  if (groups.length === open.length) return { items: stops, suggestion: null };

  const km = await measure(services, [
    startingPoint(stops, workshop),
    ...open.map(({ address }) => address),
  ]);
  const placeOf = (stop?: Stop) => (stop ? open.indexOf(stop) + 1 : 0);
  const lengthThrough = (way: Stop[]) => lengthOf(way.map(placeOf), km);

  function shortestThrough(stretches: Stop[][]): Stop[] {
    const way: Stop[] = [];
    for (const stretch of stretches) {
      const places = [way.at(-1), ...stretch].map(placeOf);
      const path = shortestPath(stretch.length, (a, b) => km(places[a] ?? 0, places[b] ?? 0));
      way.push(...path.flatMap((place) => stretch[place - 1] ?? []));
    }
    return way;
  }

  const sameWindows = sameWindowGroups(open);
  const inTime = shortestThrough(sameWindows);
  const shortest = sameWindows.length === groups.length ? inTime : shortestThrough(groups);
  const savesKm = Math.round((lengthThrough(inTime) - lengthThrough(shortest)) * 10) / 10;
  return {
    items: [...stops.filter((stop) => !isActiveLeg(stop)), ...inTime].sort(byWindow),
    suggestion:
      savesKm >= worthSuggestingKm ? { legIds: shortest.map(({ id }) => id), savesKm } : null,
  };
}
