import { Command } from 'commander';
import { importPostcodes, readGeoNames } from '#features/places/index.ts';
import { readImportFile } from './import-file.ts';
import { dataOption, withServices, type DataOption } from './with-services.ts';

async function importFile(file: string, options: DataOption) {
  const { codes, skipped } = readGeoNames(await readImportFile(file));
  await withServices(options, (services) => importPostcodes(services, codes));
  console.log(`Postal codes imported: ${codes.length}`);
  if (skipped.companies > 0)
    console.log(`Rows of companies’ own codes left out: ${skipped.companies}`);
  if (skipped.abroad > 0) console.log(`Rows of other countries left out: ${skipped.abroad}`);
}

export const postcodes = new Command('postcodes').description('import postal codes');

postcodes
  .command('import')
  .description('Adds and updates postal codes from a GeoNames file.')
  .argument('<file>', 'DK.txt or DE.txt from download.geonames.org/export/zip')
  .addOption(dataOption())
  .action(importFile);
