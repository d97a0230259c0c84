import * as fc from 'fast-check';
import { addDays, fromWorkshopTime, toWorkshopTime } from './calendar.ts';

test.each([
  ['in winter', '2027-03-24', '09:00', '2027-03-24T08:00:00.000Z'],
  ['in summer', '2027-03-30', '09:00', '2027-03-30T07:00:00.000Z'],
  ['before the clocks go forward', '2027-03-28', '01:30', '2027-03-28T00:30:00.000Z'],
  ['after the clocks go forward', '2027-03-28', '03:00', '2027-03-28T01:00:00.000Z'],
  ['after the clocks go back', '2027-10-31', '03:00', '2027-10-31T02:00:00.000Z'],
  ['while it is still last year in UTC', '2027-01-01', '00:00', '2026-12-31T23:00:00.000Z'],
])('reads the workshop’s clock %s', (_, date, time, instant) => {
  expect(fromWorkshopTime(date, time).toISOString()).toBe(instant);
  expect(toWorkshopTime(new Date(instant))).toEqual({ date, time });
});

test('a time that the clocks skip is read as the hour after', () => {
  expect(toWorkshopTime(fromWorkshopTime('2027-03-28', '02:30')).time).toBe('03:30');
});

test.each([
  ['2027-03-28', 23],
  ['2027-10-31', 25],
  ['2028-02-29', 24],
])('%s has %i hours', (date, hours) => {
  expect((fromWorkshopTime(addDays(date, 1)) - fromWorkshopTime(date)) / 3_600_000).toBe(hours);
});

test('shows what a clock in Copenhagen shows, at any instant', () => {
  const clock = new Intl.DateTimeFormat('sv-SE', {
    timeZone: 'Europe/Copenhagen',
    dateStyle: 'short',
    timeStyle: 'short',
  });
  const instants = fc.date({ min: new Date('2020'), max: new Date('2040'), noInvalidDate: true });
  const showsTheSame = (instant) => {
    const { date, time } = toWorkshopTime(instant);
    expect(`${date} ${time}`).toBe(clock.format(instant));
    expect(toWorkshopTime(fromWorkshopTime(date, time))).toEqual({ date, time });
  };
  fc.assert(fc.property(instants, showsTheSame), { seed: 1, numRuns: 500 });
});
