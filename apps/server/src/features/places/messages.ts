import { limits } from '@bike-repair/core/limits';
import { problem } from '@bike-repair/core/problem';

const postalCodeNotFound = {
  en: 'Postal code not found',
  da: 'Postnummeret findes ikke',
  de: 'Postleitzahl nicht gefunden',
};

export const placeProblems = {
  postalCodeNotFound: (status: 404 | 422) =>
    problem(status, 'postal_code_not_found', postalCodeNotFound),
  streetMissing: problem(422, 'street_missing', {
    en: 'Write the street and house number. A postal code or a town alone is not an address.',
    da: 'Skriv vej og husnummer. Et postnummer eller en by alene er ikke en adresse.',
    de: 'Gib Straße und Hausnummer an. Postleitzahl oder Ort allein sind keine Adresse.',
  }),
  pinTooFar: problem(422, 'pin_too_far', {
    en: `The pin is more than ${limits.pinFromPostalCodeKm} km from the postal code. Move the pin, or correct the code.`,
    da: `Markeringen er mere end ${limits.pinFromPostalCodeKm} km fra postnummeret. Flyt den, eller ret postnummeret.`,
    de: `Die Markierung liegt mehr als ${limits.pinFromPostalCodeKm} km von der Postleitzahl entfernt. Verschiebe sie oder korrigiere die Postleitzahl.`,
  }),
  halfAPosition: problem(422, 'position_incomplete', {
    en: 'A position needs both lat and lng.',
    da: 'En position kræver både lat og lng.',
    de: 'Eine Position braucht lat und lng.',
  }),
  whereaboutsMissing: problem(422, 'place_missing', {
    en: 'Give lat and lng, or country and postalCode.',
    da: 'Angiv lat og lng eller country og postalCode.',
    de: 'Gib lat und lng oder country und postalCode an.',
  }),
  nothingNear: problem(404, 'no_postal_code_near', {
    en: 'This spot is not in Denmark or Germany.',
    da: 'Stedet ligger ikke i Danmark eller Tyskland.',
    de: 'Dieser Ort liegt nicht in Dänemark oder Deutschland.',
  }),
};
