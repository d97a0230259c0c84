/** Kilometres between two places, which are numbered from 0. The way starts at place 0. */
export type Kilometres = (from: number, to: number) => number;

// Trying every order is quick for this many places, and takes twice as long with each one more.
const mostForExact = 10;
const firstStopsTried = 8;

export const lengthOf = (way: readonly number[], km: Kilometres): number =>
  way.reduce((sum, place, index) => sum + km(way[index - 1] ?? 0, place), 0);

/** Held and Karp's method: the best way on from each place, for each set of places visited. */
function exactWay(count: number, km: Kilometres): number[] {
  const everyPlace = 2 ** count - 1;
  const rest = new Float64Array(2 ** count * (count + 1)).fill(-1);
  const onward = new Uint8Array(rest.length);
  const slot = (visited: number, at: number) => visited * (count + 1) + at;
  const bit = (place: number) => 1 << (place - 1);

  function shortestRest(visited: number, at: number): number {
    if (visited === everyPlace) return 0;
    const known = rest[slot(visited, at)] ?? -1;
    if (known >= 0) return known;
    let best = Infinity;
    for (let place = 1; place <= count; place++) {
      if (visited & bit(place)) continue;
      const length = km(at, place) + shortestRest(visited | bit(place), place);
      if (length >= best) continue;
      best = length;
      onward[slot(visited, at)] = place;
    }
    return (rest[slot(visited, at)] = best);
  }

  shortestRest(0, 0);
  const way: number[] = [];
  for (let visited = 0, at = 0; way.length < count; visited |= bit(at)) {
    at = onward[slot(visited, at)] ?? 0;
    way.push(at);
  }
  return way;
}

function alwaysNearest(first: number, places: readonly number[], km: Kilometres): number[] {
  const left = new Set(places.filter((place) => place !== first));
  const way = [first];
  while (left.size > 0) {
    const at = way.at(-1) ?? 0;
    const nearest = [...left].reduce((one, other) => (km(at, other) < km(at, one) ? other : one));
    left.delete(nearest);
    way.push(nearest);
  }
  return way;
}

/** 2-opt: turns stretches of the way around for as long as that shortens it. */
function untangled(way: number[], km: Kilometres): number[] {
  // Counting both directions makes sure that it ends, even among one-way streets.
  const gap = (from = 0, to?: number) => (to === undefined ? 0 : km(from, to) + km(to, from));
  for (let shortened = true; shortened;) {
    shortened = false;
    for (let first = 0; first < way.length; first++) {
      for (let last = first + 1; last < way.length; last++) {
        const asItIs = gap(way[first - 1], way[first]) + gap(way[last], way[last + 1]);
        const turned = gap(way[first - 1], way[last]) + gap(way[first], way[last + 1]);
        if (turned > asItIs - 1e-6) continue;
        way.splice(first, last - first + 1, ...way.slice(first, last + 1).reverse());
        shortened = true;
      }
    }
  }
  return way;
}

/** Tries several first stops, since the nearest one may lead away from a stop that is then left over. */
function shortWay(count: number, km: Kilometres): number[] {
  const places = Array.from({ length: count }, (_, index) => index + 1);
  return [...places]
    .sort((one, other) => km(0, one) - km(0, other))
    .slice(0, firstStopsTried)
    .map((first) => untangled(alwaysNearest(first, places, km), km))
    .reduce((best, way) => (lengthOf(way, km) < lengthOf(best, km) ? way : best));
}

/** The order in which to visit places 1 to `count`: the shortest for up to ten, a short one beyond. */
export const shortestPath = (count: number, km: Kilometres): number[] =>
  count <= mostForExact ? exactWay(count, km) : shortWay(count, km);
