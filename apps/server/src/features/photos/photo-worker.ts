// Writes the shrunk photo to standard output, and nothing if it is damaged.
import { shrink } from './shrink.ts';

const [path = '', side] = process.argv.slice(2);
process.stdout.write((await shrink(path, Number(side))) ?? '');
