import { canBeDialledIn } from './countries.ts';

test.each([
  ['dk', '20 00 00 00', true],
  ['dk', '0171 0000000', false],
  ['dk', '+49 171 0000000', true],
  ['dk', '0049 171 0000000', true],
  ['de', '(0171) 000-0000', true],
  ['de', '20 00 00 00', false],
  ['de', '+45 20 00 00 00', true],
])('a workshop in %s can dial %s: %s', (country, phone, can) => {
  expect(canBeDialledIn(country, phone)).toBe(can);
});
