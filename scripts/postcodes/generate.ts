// Remakes the bundled postal-code table: node scripts/postcodes/generate.ts
import { danishPostcodes } from './denmark.ts';
import { germanPostcodes } from './germany.ts';
import { writeTable } from './table.ts';

const postcodes = [...danishPostcodes(), ...germanPostcodes()];
writeTable(postcodes);
console.log(`Wrote ${postcodes.length} postal codes.`);
