import { getPostcode } from '@bike-repair/core/contract/places';
import { useServer } from '#test/use-server.js';
import { importPostcodes, loadBundledPostcodes, readGeoNames } from './index.ts';

const server = useServer();
const row = (country, code, place, lat, lng, state = 'SN') => [
  country,
  code,
  place,
  '',
  state,
  '',
  '',
  '',
  '',
  lat,
  lng,
  '4',
];
const file = (rows, delimiter = '\t') =>
  Buffer.from(rows.map((cells) => cells.join(delimiter)).join('\r\n'));
const lookUp = (country, code) => server.stranger.call(getPostcode, { params: { country, code } });
const codesOf = (country) =>
  server.db('postcodes').where({ country }).orderBy('code').pluck('code');

test('an import replaces its country’s codes, each at the middle of its places, for good', async () => {
  const { codes, skipped } = readGeoNames(
    file([
      row('DE', '01067', 'Altdorf', 51, 13.6),
      row('DE', '01067', 'Dresden', 51.1, 13.8),
      row('DE', '01001', 'Neudorf', 51.2, 13.9),
      row('DE', '01002', 'Beispiel GmbH', '', '', '13'),
      row('SE', '211 20', 'Malmö', 55.6, 13),
    ]),
  );
  expect(skipped).toEqual({ companies: 1, abroad: 1 });
  await importPostcodes(server.services, codes, { force: true });
  await loadBundledPostcodes(server.services);

  expect(await lookUp('de', '01067')).toEqual({
    code: '01067',
    place: 'Dresden',
    lat: 51.05,
    lng: 13.7,
  });
  expect(await lookUp('de', '01001')).toMatchObject({ place: 'Neudorf' });
  expect(await codesOf('de')).toEqual(['01001', '01067']);
  expect(await lookUp('dk', '8000')).toMatchObject({ place: 'Aarhus C' });
});

test('a code takes the state of its places, and keeps its own if they lie in two', async () => {
  const importing = (...states) => {
    const rows = states.map((state) => row('DE', '01067', 'Dresden', 51, 13.7, state));
    return importPostcodes(server.services, readGeoNames(file(rows)).codes, { force: true });
  };
  const stateNow = () => server.db('postcodes').where({ code: '01067' }).pluck('state');

  await importing('BB', 'BB');
  expect(await stateNow()).toEqual(['BB']);
  await importing('TH', 'SN');
  expect(await stateNow()).toEqual(['BB']);
});

test('a file that was cut off is refused, and one that lacks a single code removes it', async () => {
  const before = await codesOf('dk');
  const importing = (codes) => {
    const rows = codes.map((code) => row('DK', code, 'Aarhus C', 56.1, 10.2));
    return importPostcodes(server.services, readGeoNames(file(rows)).codes);
  };

  await expect(importing(before.slice(200))).rejects.toThrow(`lacks 200 of the ${before.length}`);
  expect(await codesOf('dk')).toEqual(before);
  expect(await importing(before.slice(1))).toBe(1);
  expect(await codesOf('dk')).toEqual(before.slice(1));
});

test('a file that went through a spreadsheet reads the same', () => {
  const saved = file(
    [['\ufeffPostleitzahlen'], ['Land', 'PLZ'], [], row('de', '1067', 'Dresden', '51,05', '13,7')],
    ';',
  );
  expect(readGeoNames(saved)).toEqual(
    readGeoNames(file([row('DE', '01067', 'Dresden', 51.05, 13.7)])),
  );
});

test.each([
  [
    file([row('DK', '8000', 'Aarhus C', 10.2, 56.1)]),
    'Line 1, column 10: "10.2" is not a number from',
  ],
  [file([row('DK', '8000', 'Aarhus C', 56.1, 10.2), ['DK', '8200']]), 'Line 2, has 2 columns'],
  [file([row('DK', '80000', 'Aarhus C', 56.1, 10.2)]), 'is not a postal code of 4 digits'],
  [Buffer.from('DK\t2791\tDragør', 'latin1'), 'not UTF-8'],
  [Buffer.from(''), 'No Danish or German postal codes'],
])('a faulty file is refused with its cause (%#)', (bytes, cause) => {
  expect(() => readGeoNames(bytes)).toThrow(cause);
});
