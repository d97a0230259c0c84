import { formatsFor } from '@bike-repair/core/format';
import { limits } from '@bike-repair/core/limits';
import { problem } from '@bike-repair/core/problem';

export const bookingProblems = {
  notBookable: problem(409, 'workshop_not_bookable', {
    en: 'This workshop takes no bookings at the moment.',
    da: 'Værkstedet tager ikke imod bestillinger for tiden.',
    de: 'Diese Werkstatt nimmt zurzeit keine Buchungen an.',
  }),
  noPickup: problem(422, 'pickup_not_offered', {
    en: 'This workshop does not pick up bicycles at the moment. You can drop yours off.',
    da: 'Værkstedet henter ikke cykler for tiden. Du kan selv aflevere din.',
    de: 'Diese Werkstatt holt zurzeit keine Fahrräder ab. Du kannst deins selbst bringen.',
  }),
  outsideRadius: (radiusKm: number) =>
    problem(422, 'outside_pickup_radius', {
      en: `The workshop picks up within ${formatsFor('en').distance(radiusKm)}. You can drop the bicycle off.`,
      da: `Værkstedet henter inden for ${formatsFor('da').distance(radiusKm)}. Du kan selv aflevere cyklen.`,
      de: `Die Werkstatt holt im Umkreis von ${formatsFor('de').distance(radiusKm)} ab. Du kannst das Fahrrad selbst bringen.`,
    }),
  tooManyOrders: problem(409, 'too_many_active_orders', {
    en: `You can have at most ${limits.activeOrdersPerCustomer} active orders.`,
    da: `Du kan højst have ${limits.activeOrdersPerCustomer} aktive ordrer.`,
    de: `Du kannst höchstens ${limits.activeOrdersPerCustomer} laufende Aufträge haben.`,
  }),
};
