import { existsSync } from 'node:fs';
import { readFile, stat } from 'node:fs/promises';
import { limits } from '@bike-repair/core/limits';
import { OperatorError } from '#platform/operator-error.ts';

/** The bytes of a file to import. One past the limit is refused unread. */
export async function readImportFile(file: string): Promise<Buffer> {
  if (!existsSync(file)) throw new OperatorError(`There is no file ${file}.`);
  const stats = await stat(file);
  if (stats.isDirectory()) throw new OperatorError(`${file} is a folder. Name a file.`);
  if (stats.size > limits.importFileBytes) {
    const limit = `${limits.importFileBytes / 2 ** 20} MB`;
    throw new OperatorError(`${file} is too large. The limit is ${limit}.`);
  }
  return readFile(file);
}
