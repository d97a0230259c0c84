import type { Messages } from '@bike-repair/core/language';

/** Where the bicycle is. */
export const places = {
  withYou: {
    en: 'Your bicycle is still with you',
    da: 'Din cykel er stadig hos dig',
    de: 'Dein Fahrrad ist noch bei dir',
  },
  toWorkshop: {
    en: 'Your bicycle is on its way to the workshop',
    da: 'Din cykel er på vej til værkstedet',
    de: 'Dein Fahrrad ist auf dem Weg zur Werkstatt',
  },
  atWorkshop: {
    en: 'Your bicycle is at the workshop',
    da: 'Din cykel er på værkstedet',
    de: 'Dein Fahrrad ist in der Werkstatt',
  },
  onStand: {
    en: 'Your bicycle is being repaired',
    da: 'Din cykel er ved at blive repareret',
    de: 'Dein Fahrrad wird gerade repariert',
  },
  ready: {
    en: 'Your bicycle is ready at the workshop',
    da: 'Din cykel står klar på værkstedet',
    de: 'Dein Fahrrad steht in der Werkstatt bereit',
  },
  toYou: {
    en: 'Your bicycle is on its way to you',
    da: 'Din cykel er på vej til dig',
    de: 'Dein Fahrrad ist auf dem Weg zu dir',
  },
  delivered: {
    en: 'Your bicycle has been delivered',
    da: 'Din cykel er leveret',
    de: 'Dein Fahrrad wurde geliefert',
  },
  collected: {
    en: 'You have collected your bicycle',
    da: 'Du har hentet din cykel',
    de: 'Du hast dein Fahrrad abgeholt',
  },
  cancelled: {
    en: 'This order was cancelled',
    da: 'Ordren er annulleret',
    de: 'Dieser Auftrag wurde storniert',
  },
  rejected: {
    en: 'The workshop could not take this order',
    da: 'Værkstedet kunne ikke tage ordren',
    de: 'Die Werkstatt konnte den Auftrag nicht annehmen',
  },
  closed: {
    en: 'The workshop has closed this order',
    da: 'Værkstedet har lukket ordren',
    de: 'Die Werkstatt hat diesen Auftrag geschlossen',
  },
} satisfies Messages;

/** What happens next. */
export const outlooks = {
  acceptance: {
    en: 'The workshop has your booking. We tell you as soon as it answers.',
    da: 'Værkstedet har din bestilling. Du får besked, så snart det svarer.',
    de: 'Die Werkstatt hat deine Buchung. Wir melden uns, sobald sie antwortet.',
  },
  dropoff: (address: string) => ({
    en: `Bring it to ${address} during opening hours.`,
    da: `Aflever den på ${address} i åbningstiden.`,
    de: `Bring es während der Öffnungszeiten hierher: ${address}.`,
  }),
  pickup_time: {
    en: 'The workshop is finding a time to fetch it.',
    da: 'Værkstedet finder et tidspunkt at hente den på.',
    de: 'Die Werkstatt sucht einen Termin für die Abholung.',
  },
  pickup: (window: string) => ({
    en: `The driver fetches it ${window}.`,
    da: `Chaufføren henter den ${window}.`,
    de: `Es wird abgeholt: ${window}.`,
  }),
  arrival: {
    en: 'A mechanic looks it over when it arrives.',
    da: 'En mekaniker ser på den, når den kommer frem.',
    de: 'Nach der Ankunft wird es durchgesehen.',
  },
  quote: {
    en: 'You will get a quote. Nothing is repaired until you accept it.',
    da: 'Du får et tilbud. Intet bliver repareret, før du siger ja.',
    de: 'Du bekommst ein Angebot. Repariert wird erst, wenn du es annimmst.',
  },
  answer: {
    en: 'A quote is waiting for your answer.',
    da: 'Et tilbud venter på dit svar.',
    de: 'Ein Angebot wartet auf deine Antwort.',
  },
  confirming: {
    en: 'Confirming payment. There is no need to pay again.',
    da: 'Bekræfter betalingen. Du skal ikke betale igen.',
    de: 'Zahlung wird bestätigt. Du musst nicht noch einmal zahlen.',
  },
  repair: {
    en: 'The repair is paid. We tell you when it is done.',
    da: 'Reparationen er betalt. Du får besked, når den er færdig.',
    de: 'Die Reparatur ist bezahlt. Wir melden uns, wenn sie fertig ist.',
  },
  return_choice: (fee: string) => ({
    en: `No quote was accepted. Collect it for free, or have it delivered for ${fee}.`,
    da: `Intet tilbud blev accepteret. Hent den gratis, eller få den leveret for ${fee}`,
    de: `Kein Angebot wurde angenommen. Hol es kostenlos ab oder lass es für ${fee} liefern.`,
  }),
  return_fee: {
    en: 'Pay the return fee, and the workshop brings it back.',
    da: 'Betal returgebyret, så bringer værkstedet den tilbage.',
    de: 'Bezahle die Rückliefergebühr, dann bringt die Werkstatt es zurück.',
  },
  release: {
    en: 'The return is paid. The workshop is getting it ready.',
    da: 'Returneringen er betalt. Værkstedet gør den klar.',
    de: 'Die Rücklieferung ist bezahlt. Die Werkstatt macht es bereit.',
  },
  return_time: {
    en: 'The workshop is finding a time to deliver it.',
    da: 'Værkstedet finder et tidspunkt at levere den på.',
    de: 'Die Werkstatt sucht einen Termin für die Lieferung.',
  },
  delivery: (window: string) => ({
    en: `The driver brings it ${window}.`,
    da: `Chaufføren kommer med den ${window}.`,
    de: `Es wird geliefert: ${window}.`,
  }),
  collection: (address: string) => ({
    en: `Collect it at ${address} during opening hours.`,
    da: `Hent den på ${address} i åbningstiden.`,
    de: `Hol es während der Öffnungszeiten hier ab: ${address}.`,
  }),
  nothing: { en: 'Have a good ride.', da: 'God tur.', de: 'Gute Fahrt.' },
  nothingCharged: {
    en: 'Nothing was charged.',
    da: 'Der er ikke trukket noget.',
    de: 'Es wurde nichts berechnet.',
  },
} satisfies Messages;
