import { Command } from 'commander';
import { importPostcodes, readGeoNames } from '#features/places/index.ts';
import { readImportFile } from './import-file.ts';
import { dataOption, withServices, type DataOption } from './with-services.ts';

async function importFile(file: string, options: DataOption & { force?: boolean }) {
  const { codes, skipped } = readGeoNames(await readImportFile(file));
  const removed = await withServices(options, (services) =>
    importPostcodes(services, codes, options),
  );
  console.log(`Postal codes imported: ${codes.length}`);
  if (removed > 0) console.log(`Postal codes removed, as the file lacks them: ${removed}`);
  if (skipped.companies > 0)
    console.log(`Rows of companies’ own codes left out: ${skipped.companies}`);
  if (skipped.abroad > 0) console.log(`Rows of other countries left out: ${skipped.abroad}`);
}

export const postcodes = new Command('postcodes').description('import postal codes');

postcodes
  .command('import')
  .description('replace a country’s postal codes from a GeoNames file')
  .argument('<file>', 'DK.txt or DE.txt from download.geonames.org/export/zip')
  .option('--force', 'also if that removes more than a tenth of them')
  .addOption(dataOption())
  .action(importFile);
