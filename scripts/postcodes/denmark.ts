import { readFileSync } from 'node:fs';
import { gazetteerOf, readTowns } from './gazetteer.ts';
import type { Point } from './geometry.ts';
import { createLocator, type NamedCode } from './locate.ts';
import type { Postcode } from './table.ts';

interface District extends NamedCode {
  place: string;
  estimate: Point | undefined;
}

const DISTRICTS_FILE = new URL('danish-districts.txt', import.meta.url);

/** Positions that the API's specification gives in its example replies. */
const SPECIFIED: Record<string, Point> = { '8000': { lat: 56.15, lng: 10.21 } };

/** Expands "1050-1052,1095" into its four codes. */
function expandCodes(ranges: string): string[] {
  return ranges.split(',').flatMap((range) => {
    if (!/^\d{4}(-\d{4})?$/.test(range)) throw new Error(`Not a code or a range: "${range}"`);
    const first = Number(range.slice(0, 4));
    const length = Number(range.slice(-4)) - first + 1;
    return Array.from({ length }, (_, offset) => String(first + offset).padStart(4, '0'));
  });
}

function parseLine(line: string): District[] {
  const [ranges, place, town, lat, lng] = line.split(';');
  const estimate = lat ? { lat: Number(lat), lng: Number(lng) } : undefined;
  if (!ranges || !place || (estimate && Number.isNaN(estimate.lat + estimate.lng))) {
    throw new Error(`Not a district: "${line}"`);
  }
  const names = estimate ? [] : [town || place];
  return expandCodes(ranges).map((code) => ({ code, place, names, estimate }));
}

export function danishPostcodes(): Postcode[] {
  const districts = readFileSync(DISTRICTS_FILE, 'utf8')
    .split(/\r?\n/)
    .filter((line) => line !== '' && !line.startsWith('#'))
    .flatMap(parseLine);
  const locate = createLocator(districts, gazetteerOf(readTowns('DK')));

  return districts.map(({ code, place, names, estimate }) => {
    if (estimate) return { country: 'dk', code, place, ...estimate, source: 'model-estimated' };
    const point = SPECIFIED[code] ?? locate({ code, names });
    if (!point) throw new Error(`${code} ${place} is not in the gazetteer: give it a position`);
    return { country: 'dk', code, place, lat: point.lat, lng: point.lng };
  });
}
