import type { Localized } from '../language.ts';
import type { Status } from '../rules/order.ts';

export const statusNames: Record<Status, Localized> = {
  requested: { en: 'Requested', da: 'Bestilt', de: 'Angefragt' },
  accepted: { en: 'Accepted', da: 'Bekræftet', de: 'Angenommen' },
  pickup_scheduled: { en: 'Pickup scheduled', da: 'Afhentning planlagt', de: 'Abholung geplant' },
  picked_up: { en: 'Picked up', da: 'Hentet', de: 'Abgeholt' },
  at_workshop: { en: 'At workshop', da: 'På værkstedet', de: 'In der Werkstatt' },
  quote_sent: { en: 'Quote sent', da: 'Tilbud sendt', de: 'Angebot gesendet' },
  in_repair: { en: 'In repair', da: 'Under reparation', de: 'In Reparatur' },
  awaiting_return_choice: {
    en: 'Awaiting return choice',
    da: 'Afventer leveringsmåde',
    de: 'Rückgabe offen',
  },
  ready: { en: 'Ready', da: 'Klar', de: 'Fertig' },
  out_for_delivery: { en: 'Out for delivery', da: 'Ude til levering', de: 'In Zustellung' },
  ready_for_collection: {
    en: 'Ready for collection',
    da: 'Klar til afhentning',
    de: 'Abholbereit',
  },
  delivered: { en: 'Delivered', da: 'Leveret', de: 'Geliefert' },
  collected: { en: 'Collected', da: 'Udleveret', de: 'Übergeben' },
  cancelled: { en: 'Cancelled', da: 'Annulleret', de: 'Storniert' },
  rejected: { en: 'Rejected', da: 'Afvist', de: 'Abgelehnt' },
};
