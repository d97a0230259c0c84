import type { Payment, Refund } from '@bike-repair/core/contract/payments';
import type { Localized, Messages } from '@bike-repair/core/language';

export const paymentStateNames: Record<Payment['state'], Localized> = {
  pending: { en: 'Confirming payment', da: 'Bekræfter betaling', de: 'Zahlung wird bestätigt' },
  succeeded: { en: 'Paid', da: 'Betalt', de: 'Bezahlt' },
  failed: { en: 'Not paid', da: 'Ikke betalt', de: 'Nicht bezahlt' },
  refunded: { en: 'Refunded', da: 'Refunderet', de: 'Erstattet' },
};

export const refundTexts: Record<Refund['state'], (amount: string) => Localized> = {
  pending: (amount) => ({
    en: `${amount} on its way back`,
    da: `${amount} på vej retur`,
    de: `${amount} auf dem Rückweg`,
  }),
  succeeded: (amount) => ({
    en: `${amount} refunded`,
    da: `${amount} refunderet`,
    de: `${amount} erstattet`,
  }),
  failed: (amount) => ({
    en: `${amount} could not be refunded`,
    da: `${amount} kunne ikke refunderes`,
    de: `Erstattung von ${amount} fehlgeschlagen`,
  }),
};

export const recordMessages = {
  payments: { en: 'Payments', da: 'Betalinger', de: 'Zahlungen' },
  tooLate: {
    en: 'It came too late to be used, so all of it goes back.',
    da: 'Den kom for sent til at blive brugt, så hele beløbet går retur.',
    de: 'Sie kam zu spät und geht deshalb vollständig zurück.',
  },
  refund: { en: 'Refund', da: 'Refunder', de: 'Erstatten' },
  refundOf: (subject: string) => ({
    en: `Refund: ${subject}`,
    da: `Refunder: ${subject}`,
    de: `Erstatten: ${subject}`,
  }),
  refundNow: { en: 'Send the refund', da: 'Send beløbet retur', de: 'Erstattung senden' },
  refundWhy: {
    en: 'The money goes back the way it came, and the customer gets a credit note. This cannot be undone.',
    da: 'Pengene går retur samme vej, som de kom, og kunden får en kreditnota. Det kan ikke fortrydes.',
    de: 'Das Geld geht auf demselben Weg zurück, und es wird eine Rechnungskorrektur ausgestellt. Das lässt sich nicht rückgängig machen.',
  },
  amount: { en: 'Amount', da: 'Beløb', de: 'Betrag' },
  left: (amount: string) => ({
    en: `Up to ${amount} can be refunded.`,
    da: `Op til ${amount} kan refunderes.`,
    de: `Bis zu ${amount} können erstattet werden.`,
  }),
  reason: { en: 'Reason', da: 'Begrundelse', de: 'Begründung' },
  reasonIsShown: {
    en: 'The customer sees it.',
    da: 'Kunden kan se den.',
    de: 'Sie steht auf der Rechnungskorrektur.',
  },
  setUp: { en: 'Set up payments', da: 'Opsæt betaling', de: 'Zahlungen einrichten' },
  goOn: { en: 'Continue at Stripe', da: 'Fortsæt hos Stripe', de: 'Bei Stripe fortfahren' },
} satisfies Messages;

export const accountTexts = {
  not_needed: {
    en: 'This is a demo: payments need no account, and no money moves.',
    da: 'Dette er en demo: Betaling kræver ingen konto, og der flyttes ingen penge.',
    de: 'Dies ist eine Demo: Zahlungen brauchen kein Konto, und es fließt kein Geld.',
  },
  missing: {
    en: 'Customers pay straight into your own Stripe account. They can book you once it is set up.',
    da: 'Kunderne betaler direkte til jeres egen Stripe-konto. De kan bestille hos jer, når den er sat op.',
    de: 'Bezahlt wird direkt auf euer eigenes Stripe-Konto. Sobald es eingerichtet ist, seid ihr buchbar.',
  },
  incomplete: {
    en: 'Stripe needs more details. Until then you cannot be booked or paid.',
    da: 'Stripe mangler oplysninger. Indtil da kan I hverken modtage bestillinger eller betaling.',
    de: 'Stripe braucht weitere Angaben. Bis dahin könnt ihr weder gebucht noch bezahlt werden.',
  },
  in_review: {
    en: 'Stripe is checking your details. You can be booked as soon as they are approved.',
    da: 'Stripe gennemgår jeres oplysninger. I kan modtage bestillinger, så snart de er godkendt.',
    de: 'Stripe prüft eure Angaben. Sobald sie bestätigt sind, seid ihr buchbar.',
  },
  ready: {
    en: 'You can take payments. Payouts and fees are in your Stripe dashboard.',
    da: 'I kan modtage betaling. Udbetalinger og gebyrer ses i jeres Stripe-dashboard.',
    de: 'Ihr könnt Zahlungen annehmen. Auszahlungen und Gebühren stehen in eurem Stripe-Dashboard.',
  },
} satisfies Messages;
