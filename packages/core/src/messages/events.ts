import type { StatusEvent } from '../contract/orders.ts';
import { formatsFor } from '../format.ts';
import type { Language, Localized } from '../language.ts';
import type { ReturnMethod } from '../rules/order.ts';

export const returnMethodNames: Record<ReturnMethod, Localized> = {
  delivery: { en: 'Delivery', da: 'Levering', de: 'Lieferung' },
  self_collect: { en: 'Self collection', da: 'Selvafhentning', de: 'Selbstabholung' },
};

/** The time, amount or choice that a step was about. */
export function describeEvent({ details }: StatusEvent, language: Language): string | undefined {
  const formats = formatsFor(language);
  if (details.window) return formats.window(details.window);
  if (details.amountOre) return formats.money(details.amountOre);
  return details.returnMethod && returnMethodNames[details.returnMethod][language];
}
