import * as fc from 'fast-check';
import { lengthOf, shortestPath } from './shortest-path.ts';

const coordinate = fc.integer({ min: 0, max: 20 });
const towns = (minLength, maxLength) =>
  fc.array(fc.tuple(coordinate, coordinate), { minLength, maxLength });
const kmIn = (places) => (from, to) =>
  Math.hypot(places[from][0] - places[to][0], places[from][1] - places[to][1]);
const stopsOf = (places) => places.slice(1).map((_, index) => index + 1);
const everyOrder = (stops) =>
  stops.length === 0
    ? [[]]
    : stops.flatMap((first) =>
        everyOrder(stops.filter((stop) => stop !== first)).map((rest) => [first, ...rest]),
      );
const seeded = { seed: 5, numRuns: 50 };

test('no order of a few stops is shorter', () => {
  const isShortest = (places) => {
    const km = kmIn(places);
    const best = Math.min(...everyOrder(stopsOf(places)).map((way) => lengthOf(way, km)));
    expect(lengthOf(shortestPath(places.length - 1, km), km)).toBeCloseTo(best);
  };
  fc.assert(fc.property(towns(1, 7), isShortest), seeded);
});

test('every stop is visited once, however many there are', () => {
  const visitsAll = (places) => {
    const way = shortestPath(places.length - 1, kmIn(places));
    expect(way.sort((a, b) => a - b)).toEqual(stopsOf(places));
  };
  fc.assert(fc.property(towns(9, 40), visitsAll), seeded);
});

test('many stops along one road are driven from the near end, without turning twice', () => {
  const road = [0, 1, -2, ...Array.from({ length: 12 }, (_, index) => 3 * index + 2.5)];
  const km = (from, to) => Math.abs(road[from] - road[to]);
  expect(lengthOf(shortestPath(road.length - 1, km), km)).toBe(2 + 2 + 35.5);
});
