import { readFileSync, writeFileSync } from 'node:fs';
import type { GermanState } from '@bike-repair/core/countries';
import type { Point } from './geometry.ts';

export interface Postcode extends Point {
  country: 'dk' | 'de';
  code: string;
  place: string;
  state?: GermanState;
  source?: 'model-estimated';
}

const TABLE_FILE = new URL('../../apps/server/assets/postcodes.json', import.meta.url);

const round = (degrees: number): number => Number(degrees.toFixed(3));

export function readTable(): Postcode[] {
  return JSON.parse(readFileSync(TABLE_FILE, 'utf8')) as Postcode[];
}

/** Writes one row a line, so that a diff shows which codes changed. */
export function writeTable(postcodes: readonly Postcode[]): void {
  const lines = postcodes.map(({ country, code, place, state, lat, lng, source }) =>
    JSON.stringify({ country, code, place, state, lat: round(lat), lng: round(lng), source }),
  );
  writeFileSync(TABLE_FILE, `[\n${lines.join(',\n')}\n]\n`);
}
