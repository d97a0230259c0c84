import { problem } from '@bike-repair/core/problem';

export const privacyProblems = {
  activeOrder: (orders: string) =>
    problem(409, 'active_order', {
      en: `You can delete your account once your orders are finished. Still active: ${orders}.`,
      da: `Du kan slette din konto, når dine ordrer er afsluttet. Stadig i gang: ${orders}.`,
      de: `Du kannst dein Konto löschen, sobald deine Aufträge abgeschlossen sind. Noch offen: ${orders}.`,
    }),
};
