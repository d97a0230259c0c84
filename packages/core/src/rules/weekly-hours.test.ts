import * as fc from 'fast-check';
import { parseTime, parseWeek, writeWeek } from './weekly-hours.ts';

test.each([
  [
    'Mo-Fr 9:00-12:00, 12:30-17:00;Sa 10:00-14:00; ',
    'Mo-Fr 09:00-12:00,12:30-17:00; Sa 10:00-14:00',
  ],
  ['Mo-Sa 10:00-18:00; We,PH off', 'Mo-Tu 10:00-18:00; Th-Sa 10:00-18:00'],
  ['Sa - Mo 10:00 - 14:00', 'Mo 10:00-14:00; Sa-Su 10:00-14:00'],
  ['09:00-13:00', 'Mo-Su 09:00-13:00'],
  ['24/7', '24/7'],
])('%s is a week', (text, written) => {
  expect(writeWeek(parseWeek(text))).toBe(written);
});

test.each([
  'Apr-Sep Mo-Fr 10:00-18:00',
  'Mo-Fr 10:00-18:00 "ring first"',
  'Mo-Fr 10:00-18:00; PH 10:00-12:00',
  'Fr 20:00-02:00',
  'Sa 10:00-18:00; 09:00-12:00',
  '24/7; PH off',
])('%s says more than a week can', (text) => {
  expect(parseWeek(text)).toBeUndefined();
});

test('any week reads back as it was written', () => {
  const time = (hour) => `${String(hour).padStart(2, '0')}:00`;
  const day = fc
    .uniqueArray(fc.integer({ min: 0, max: 24 }), { maxLength: 4 })
    .map((hours) => hours.sort((a, b) => a - b).map(time))
    .map((times) =>
      times.flatMap((closes, at) => (at % 2 ? { opens: times[at - 1], closes } : [])),
    );
  fc.assert(
    fc.property(fc.array(day, { minLength: 7, maxLength: 7 }), (week) => {
      expect(parseWeek(writeWeek(week))).toEqual(week);
    }),
    { seed: 1 },
  );
});

test('times are read as people type them', () => {
  const read = (typed) => typed.map(parseTime);
  expect(read(['9', '930', '9.30', ' 17:05', '1730', '24'])).toEqual([
    '09:00',
    '09:30',
    '09:30',
    '17:05',
    '17:30',
    '24:00',
  ]);
  expect(read(['', '25', '9:60', '24:01', 'noon']).filter(Boolean)).toEqual([]);
});
