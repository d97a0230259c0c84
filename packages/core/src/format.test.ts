import { formatsFor } from './format.ts';

test.each([
  ['2027-01-06T22:59Z', '2027-01-06T08:00Z', 'i dag kl.\u00a009.00'],
  ['2027-01-06T22:59Z', '2027-01-07T08:00Z', 'i morgen kl.\u00a009.00'],
  ['2027-01-06T23:00Z', '2027-01-07T08:00Z', 'i dag kl.\u00a009.00'],
  ['2027-01-06T23:00Z', '2027-01-06T08:00Z', 'i går kl.\u00a009.00'],
  // Summer time makes the day between them 23 hours long.
  ['2027-03-27T22:30Z', '2027-03-28T22:15Z', 'man. 29. mar. kl.\u00a000.15'],
])('at %s, %s is “%s” by the workshop’s calendar', (today, time, written) => {
  expect(formatsFor('da').dayAndTime(time, new Date(today))).toBe(written);
});
