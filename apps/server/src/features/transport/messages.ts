import { formatsFor } from '@bike-repair/core/format';
import { problem } from '@bike-repair/core/problem';

export const transportProblems = {
  timePassed: problem(422, 'time_passed', {
    en: 'That time has already passed.',
    da: 'Det tidspunkt er allerede passeret.',
    de: 'Diese Zeit liegt in der Vergangenheit.',
  }),
  returnTooFar: (limitKm: number) =>
    problem(422, 'return_too_far', {
      en: `The workshop delivers within ${formatsFor('en').distance(limitKm)}. Call them about going farther.`,
      da: `Værkstedet leverer inden for ${formatsFor('da').distance(limitKm)}. Ring til dem, hvis den skal længere.`,
      de: `Die Werkstatt liefert im Umkreis von ${formatsFor('de').distance(limitKm)}. Für weitere Strecken ruf dort an.`,
    }),
};
