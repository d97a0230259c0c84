import { problem } from '@bike-repair/core/problem';

const postalCodeNotFound = {
  en: 'Postal code not found',
  da: 'Postnummeret findes ikke',
  de: 'Postleitzahl nicht gefunden',
};

export const placeProblems = {
  postalCodeNotFound: (status: 404 | 422) =>
    problem(status, 'postal_code_not_found', postalCodeNotFound),
};
