import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc.js';
import { workshopTimeZone } from '../countries.ts';

dayjs.extend(utc);

// dayjs's timezone plugin misreads times on Hermes, so the zone's rules come from Intl.
const wallClock = new Intl.DateTimeFormat('en-GB', {
  timeZone: workshopTimeZone,
  hour: '2-digit',
  hourCycle: 'h23',
});

function hoursAheadOfUtc(instant: Date): number {
  return (Number.parseInt(wallClock.format(instant), 10) - instant.getUTCHours() + 24) % 24;
}

/** What the workshop's wall clock shows at an instant: `2027-03-30` and `09:00`. */
export function toWorkshopTime(instant: Date): { date: string; time: string } {
  const shown = new Date(+instant + hoursAheadOfUtc(instant) * 3_600_000).toISOString();
  return { date: shown.slice(0, 10), time: shown.slice(11, 16) };
}

export const workshopDate = (time: string | Date): string => toWorkshopTime(new Date(time)).date;

/** The instant at which the workshop's wall clock shows this date and time. */
export function fromWorkshopTime(date: string, time = '00:00'): Date {
  const shown = dayjs.utc(`${date}T${time}`);
  const guess = shown.subtract(hoursAheadOfUtc(shown.toDate()), 'hour').toDate();
  return shown.subtract(hoursAheadOfUtc(guess), 'hour').toDate();
}

export const addDays = (date: string, days: number): string =>
  dayjs.utc(date).add(days, 'day').format('YYYY-MM-DD');
