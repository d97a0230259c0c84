import { matcherFor } from './search.ts';

const finds = (typed, text) => matcherFor(typed)(text.split('|'));

test.each([
  ['soren', 'Søren'],
  ['Soeren', 'SØREN'],
  ['ågård', 'Aagaard'],
  ['aagaard', 'Ågård'],
  ['strasse', 'Straße'],
  ['müller', 'Mueller'],
  ['yildiz', 'Yıldız'],
  ['michael', 'Michael'],
  ['bike blue', 'Blue city bike'],
  ['12345678', '+45 12 34 56 78'],
  ['+45 12 34 56 78', '12345678'],
  ['030 1234567', '+49 (0)30/123-4567'],
  ['#1042', '1042'],
  ['', 'anything'],
])('“%s” finds “%s”', (typed, text) => expect(finds(typed, text)).toBe(true));

test.each([
  ['soren red', 'Søren|Blue city bike'],
  ['1042', '1010|42 00 00 00'],
  ['b.ke', 'cargo'],
  ['[a-z]', 'bike'],
])('“%s” does not find “%s”', (typed, text) => expect(finds(typed, text)).toBe(false));
