import { readFile } from 'node:fs/promises';
import { addPrice } from '@bike-repair/core/contract/price-list';
import { sheetOf, tap } from './fixtures.js';

const prices = [
  [{ en: 'Brake pads', da: 'Bremseklodser', de: 'Bremsbeläge' }, 30_000],
  [{ en: 'Adjust gears', da: 'Justering af gear', de: 'Schaltung einstellen' }, 15_000],
  [{ en: 'New chain', da: 'Ny kæde', de: 'Neue Kette' }, 27_500],
  [{ en: 'Mend a puncture', da: 'Lapning', de: 'Schlauch flicken' }, 12_950],
];

export async function aPriceList(manager) {
  for (const [names, amountOre] of prices) {
    await manager.call(addPrice, { body: { names, amountOre } });
  }
}

export async function chooseAction(page, name) {
  await tap(page, 'More actions');
  await tap(sheetOf(page), name);
}

export async function downloaded(page, button) {
  const [download] = await Promise.all([page.waitForEvent('download'), tap(page, button)]);
  return readFile(await download.path(), 'utf8');
}
