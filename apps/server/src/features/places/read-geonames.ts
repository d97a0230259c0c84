import { isUtf8 } from 'node:buffer';
import {
  countries,
  germanStateCodes,
  postalCodeDigits,
  type Country,
  type GermanState,
} from '@bike-repair/core/countries';
import Papa from 'papaparse';
import { OperatorError } from '#platform/operator-error.ts';

export interface GeoNamesCode {
  country: Country;
  code: string;
  /** GeoNames has a row for each village of a code. The position is their middle. */
  places: string[];
  /** Left out where the code's places lie in several states. */
  state: GermanState | undefined;
  lat: number;
  lng: number;
}

const extents = {
  dk: { lat: [54.4, 57.9], lng: [7.9, 15.4] },
  de: { lat: [47.1, 55.2], lng: [5.7, 15.2] },
} as const;
const columns = { place: 2, state: 4, lat: 9, lng: 10, count: 12 } as const;
const faultsShown = 20;

/** Gives the row, or what is wrong with it. Spreadsheets drop leading zeros and write `56,15`. */
function readRow(country: Country, cells: string[]) {
  const digits = postalCodeDigits[country];
  if (cells.length <= columns.lng || cells.slice(columns.count).some(Boolean)) {
    return `has ${cells.length} columns, and GeoNames has ${columns.count}`;
  }
  const [, code = '', place = ''] = cells;
  if (!new RegExp(`^\\d{${digits - 1},${digits}}$`).test(code)) {
    return `column 2: "${code}" is not a postal code of ${digits} digits`;
  }
  if (!/^\P{Cc}+$/u.test(place)) return 'column 3: the place needs a name on one line';

  const position = { lat: 0, lng: 0 };
  for (const axis of ['lat', 'lng'] as const) {
    const cell = cells[columns[axis]] ?? '';
    const [least, most] = extents[country][axis];
    position[axis] = Number(cell.replace(',', '.'));
    if (!(position[axis] >= least && position[axis] <= most)) {
      return `column ${columns[axis] + 1}: "${cell}" is not a number from ${least} to ${most}`;
    }
  }
  const state = germanStateCodes.find((each) => each === cells[columns.state]);
  return { country, code: code.padStart(digits, '0'), place, state, ...position };
}

function cellsOf(bytes: Uint8Array): string[][] {
  if (!isUtf8(bytes) || bytes.includes(0)) {
    throw new OperatorError(
      'This is not UTF-8 text. Unzip GeoNames’ download, or save the file as UTF-8.',
    );
  }
  const text = new TextDecoder()
    .decode(bytes)
    .normalize()
    .replace(/\r+\n?/g, '\n');
  const delimiter = /^ *"?[a-z]{2}"? *([\t;,|]) *"?\d/im.exec(text)?.[1] ?? '\t';
  const { data } = Papa.parse<string[]>(text, { delimiter, newline: '\n' });
  return data.map((cells) => cells.map((cell) => cell.trim()));
}

const mean = (values: number[]) =>
  Number((values.reduce((sum, value) => sum + value) / values.length).toFixed(4));

/** Reads a postal-code file from download.geonames.org/export/zip. Any fault refuses all of it. */
export function readGeoNames(bytes: Uint8Array) {
  const rows: Exclude<ReturnType<typeof readRow>, string>[] = [];
  const faults: string[] = [];
  const skipped = { companies: 0, abroad: 0 };
  let pastHeadings = false;

  for (const [index, cells] of cellsOf(bytes).entries()) {
    const first = cells[0]?.toLowerCase() ?? '';
    const country = countries.find((each) => each === first);
    const isData = /^[a-z]{2}$/.test(first);
    pastHeadings ||= isData || /^\d+$/.test(cells[1] ?? '');
    if (!pastHeadings || !cells.some(Boolean)) continue;

    if (isData && !country) skipped.abroad++;
    // A German place has its state in letters. A number there marks a company's own code.
    else if (country === 'de' && /^\d+$/.test(cells[columns.state] ?? '')) skipped.companies++;
    else {
      const row = country
        ? readRow(country, cells)
        : `column 1: "${cells[0] ?? ''}" is not a country code`;
      if (typeof row === 'string') faults.push(`Line ${index + 1}, ${row}.`);
      else rows.push(row);
    }
  }

  if (faults.length > 0) {
    const summary = `Nothing was imported. Lines with a fault: ${faults.length}.`;
    throw new OperatorError([...faults.slice(0, faultsShown), summary].join('\n'));
  }
  if (rows.length === 0) {
    throw new OperatorError(
      'No Danish or German postal codes were found. Use GeoNames’ DK.txt or DE.txt.',
    );
  }

  const byCode = Map.groupBy(rows, ({ country, code }) => country + code);
  const codes = [...byCode.values()].flatMap((same): GeoNamesCode[] =>
    same.slice(0, 1).map(({ country, code, state }) => ({
      country,
      code,
      places: same.map(({ place }) => place),
      state: same.every((row) => row.state === state) ? state : undefined,
      lat: mean(same.map(({ lat }) => lat)),
      lng: mean(same.map(({ lng }) => lng)),
    })),
  );
  return { codes, skipped };
}
