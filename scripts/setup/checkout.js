import { useDependencies } from './dependencies.js';
import { useNode } from './node.js';
import { usePostgres } from './postgres.js';

/** Gets whatever a fresh clone lacks. Takes a moment when nothing is missing. */
export async function setUpCheckout() {
  await useNode();
  await useDependencies();
  await usePostgres();
}
