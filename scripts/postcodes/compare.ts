// Measures the bundled table against GeoNames: node scripts/postcodes/compare.ts DK.txt DE.txt
import { readFileSync } from 'node:fs';
import { distanceKm, meanPoint, percentile, type Point } from './geometry.ts';
import { readTable, type Postcode } from './table.ts';

interface ReferenceRow extends Point {
  country: string;
  code: string;
  isCompany: boolean;
}

function readReference(file: string): ReferenceRow[] {
  const lines = readFileSync(file, 'utf8').split(/\r?\n/).filter(Boolean);
  return lines.map((line, index) => {
    const [country, code, , , state = '', , , , , lat, lng] = line.split('\t');
    if (!country || !code || !lat || !lng || Number.isNaN(Number(lat) + Number(lng))) {
      throw new Error(`${file}:${index + 1} is not a GeoNames postal-code row`);
    }
    // German places have a state in letters, and companies' own codes have a number there.
    const isCompany = country === 'DE' && /^\d+$/.test(state);
    return { country: country.toLowerCase(), code, isCompany, lat: Number(lat), lng: Number(lng) };
  });
}

const share = (part: number, whole: number): string =>
  `${part} of ${whole} (${((100 * part) / whole).toFixed(2)}%)`;

function report(
  title: string,
  ours: readonly Postcode[],
  reference: readonly ReferenceRow[],
): void {
  const rowsByCode = Map.groupBy(reference, ({ code }) => code);
  // GeoNames has a row for each place of a code, so the code's position is their middle.
  const errors = ours.flatMap((postcode) => {
    const rows = rowsByCode.get(postcode.code);
    return rows ? [distanceKm(postcode, meanPoint(rows))] : [];
  });
  console.log(title);
  console.log(`  coverage         ${share(errors.length, rowsByCode.size)}`);
  if (errors.length === 0) return;
  console.log(`  extra codes      ${share(ours.length - errors.length, ours.length)}`);
  console.log(`  median error     ${percentile(errors, 0.5).toFixed(2)} km`);
  console.log(`  95th percentile  ${percentile(errors, 0.95).toFixed(2)} km`);
}

const files = process.argv.slice(2);
if (files.length === 0) {
  console.error('Usage: node scripts/postcodes/compare.ts <GeoNames postal-code file>...');
  process.exit(2);
}

const table = readTable();
for (const [country, rows] of Map.groupBy(files.flatMap(readReference), (row) => row.country)) {
  const ours = table.filter((postcode) => postcode.country === country);
  report(`${country}, all rows`, ours, rows);
  if (country === 'de') {
    const places = rows.filter(({ isCompany }) => !isCompany);
    report(`${country}, without ${rows.length - places.length} company rows`, ours, places);
  }
}
