import type { Leg } from '../contract/orders.ts';
import type { Localized } from '../language.ts';
import type { ReportKind } from '../rules/driver-reports.ts';

export const legKindNames: Record<Leg['kind'], Localized> = {
  pickup: { en: 'Pickup', da: 'Afhentning', de: 'Abholung' },
  return: { en: 'Delivery', da: 'Levering', de: 'Lieferung' },
};

const onEitherLeg = {
  set_out: { en: 'Set out', da: 'Kørt af sted', de: 'Losgefahren' },
  nobody_home: { en: 'Nobody home', da: 'Ingen hjemme', de: 'Niemand da' },
};

export const reportNames: Record<Leg['kind'], Record<ReportKind, Localized>> = {
  pickup: { ...onEitherLeg, handed_over: { en: 'Collected', da: 'Hentet', de: 'Abgeholt' } },
  return: { ...onEitherLeg, handed_over: { en: 'Delivered', da: 'Leveret', de: 'Geliefert' } },
};
