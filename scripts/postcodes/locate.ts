import type { Gazetteer, Town } from './gazetteer.ts';
import { distanceKm, meanPoint, medianPoint, type Point } from './geometry.ts';

export interface NamedCode {
  code: string;
  names: readonly string[];
}

export interface Location extends Point {
  /** Both are of the most populous of the code's places. */
  name: string;
  district: string;
}

interface Anchor extends Point {
  code: string;
}

const NEIGHBOURS = 7;
/** A town farther than this from the neighbouring codes is a namesake elsewhere. */
const MAX_KM = 60;
/** Within this distance, a loose spelling beats an exact one farther away. */
const NEARBY_KM = 25;

/** Codes are handed out by area, so those close in number are close on the map. */
function neighbourhood(code: string, anchors: readonly Anchor[]): Point {
  const gap = (anchor: Anchor): number => Math.abs(Number(anchor.code) - Number(code));
  const region = anchors.filter((anchor) => anchor.code.slice(0, 2) === code.slice(0, 2));
  const candidates = region.length > 0 ? region : anchors;
  return medianPoint(candidates.toSorted((a, b) => gap(a) - gap(b)).slice(0, NEIGHBOURS));
}

function townNear(centre: Point, groups: readonly Town[][]): Town | undefined {
  const away = (town: Town): number => distanceKm(centre, town);
  const towns = groups.flatMap((group) => group.toSorted((a, b) => away(a) - away(b)));
  return (
    towns.find((town) => away(town) <= NEARBY_KM) ?? towns.find((town) => away(town) <= MAX_KM)
  );
}

/** The codes with a place whose name only one town has. They settle the ambiguous ones. */
function findAnchors(codes: readonly NamedCode[], gazetteer: Gazetteer): Anchor[] {
  return codes.flatMap(({ code, names }) => {
    const towns = names.flatMap((name) => {
      const [closest] = gazetteer(name);
      return closest?.length === 1 ? closest : [];
    });
    return towns.length > 0 ? [{ code, ...medianPoint(towns) }] : [];
  });
}

/** Finds the middle of a code's places, or nothing when the gazetteer knows none of them. */
export function createLocator(codes: readonly NamedCode[], gazetteer: Gazetteer) {
  const anchors = findAnchors(codes, gazetteer);
  return ({ code, names }: NamedCode): Location | undefined => {
    const centre = neighbourhood(code, anchors);
    const towns = names.flatMap((name) => {
      const town = townNear(centre, gazetteer(name));
      return town ? [{ ...town, name }] : [];
    });
    const [largest] = towns.toSorted((a, b) => b.population - a.population);
    return largest && { name: largest.name, district: largest.district, ...meanPoint(towns) };
  };
}
