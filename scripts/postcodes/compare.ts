// Measures the bundled table against GeoNames: node scripts/postcodes/compare.ts DK.txt DE.txt
import { readFileSync } from 'node:fs';
import { readGeoNames } from '../../apps/server/src/features/places/index.ts';
import { distanceKm, percentile } from './geometry.ts';
import { readTable } from './table.ts';

const share = (part: number, whole: number): string =>
  `${part} of ${whole} (${((100 * part) / whole).toFixed(2)}%)`;

const files = process.argv.slice(2);
if (files.length === 0) {
  console.error('Usage: node scripts/postcodes/compare.ts <GeoNames postal-code file>...');
  process.exit(2);
}

const table = readTable();
const reference = files.flatMap((file) => readGeoNames(readFileSync(file)).codes);
for (const [country, codes] of Map.groupBy(reference, (each) => each.country)) {
  const ours = table.filter((postcode) => postcode.country === country);
  const theirs = new Map(codes.map((each) => [each.code, each]));
  const errors = ours.flatMap((postcode) => {
    const same = theirs.get(postcode.code);
    return same ? [distanceKm(postcode, same)] : [];
  });
  console.log(country);
  console.log(`  coverage         ${share(errors.length, theirs.size)}`);
  if (errors.length === 0) continue;
  console.log(`  extra codes      ${share(ours.length - errors.length, ours.length)}`);
  console.log(`  median error     ${percentile(errors, 0.5).toFixed(2)} km`);
  console.log(`  95th percentile  ${percentile(errors, 0.95).toFixed(2)} km`);
  console.log(`  over 25 km off   ${errors.filter((km) => km > 25).length}`);
  console.log(`  worst            ${Math.max(...errors).toFixed(0)} km`);
  const misplaced = ours.filter(({ code, state }) => (theirs.get(code)?.state ?? state) !== state);
  console.log(`  in another state ${share(misplaced.length, errors.length)}`);
}
