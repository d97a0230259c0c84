import type { Period } from '@bike-repair/core/contract/figures';
import { addDays, fromWorkshopTime } from '@bike-repair/core/rules/calendar';

/** The period's first instant, and the first one after it. */
export const instantsOf = ({ from, to }: Period) => ({
  start: fromWorkshopTime(from),
  end: fromWorkshopTime(addDays(to, 1)),
});
