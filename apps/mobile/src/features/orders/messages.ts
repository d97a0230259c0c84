import type { Messages } from '@bike-repair/core/language';

export const messages = {
  orders: { en: 'Orders', da: 'Ordrer', de: 'Aufträge' },
  noBookings: { en: 'No bookings yet', da: 'Ingen ordrer endnu', de: 'Noch keine Aufträge' },
  noBookingsText: {
    en: 'Book at any hour. The workshop picks up your bicycle, and you pay only what you agree to.',
    da: 'Bestil døgnet rundt. Værkstedet henter din cykel, og du betaler kun det, du siger ja til.',
    de: 'Buche rund um die Uhr. Die Werkstatt holt dein Fahrrad ab, und du zahlst nur, was du annimmst.',
  },
  bookService: { en: 'Book a service', da: 'Bestil reparation', de: 'Reparatur buchen' },
  updated: (time: string) => ({
    en: `Updated ${time}`,
    da: `Opdateret ${time}`,
    de: `Aktualisiert ${time}`,
  }),
  yourTurn: { en: 'Waiting for you', da: 'Venter på dig', de: 'Wartet auf dich' },
  closed: { en: 'Closed', da: 'Lukket', de: 'Geschlossen' },
  returnPaid: { en: 'Return paid', da: 'Levering betalt', de: 'Rücklieferung bezahlt' },
} satisfies Messages;
