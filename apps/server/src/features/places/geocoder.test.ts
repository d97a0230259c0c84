import { once } from 'node:events';
import { createServer } from 'node:http';
import { getNearestAddress, suggestAddresses } from '@bike-repair/core/contract/places';
import { photonGeocoder } from '#adapters/geocoder/photon.ts';
import { anAddress } from '#test/orders.js';
import { aCustomer } from '#test/people.js';
import { useServer } from '#test/use-server.js';

const place = (lat, properties) => ({
  type: 'Feature',
  geometry: { type: 'Point', coordinates: [10.2, lat] },
  properties: { type: 'house', countrycode: 'DK', postcode: '8000', city: 'Aarhus', ...properties },
});
const house = (lat, street, housenumber, more) => place(lat, { street, housenumber, ...more });

let answer;
let asked;
const photon = createServer((request, response) => {
  asked = new URL(request.url, 'http://photon');
  answer(response);
}).listen(0, '127.0.0.1');
await once(photon, 'listening');
afterAll(() => photon.close().closeAllConnections());

const finds = (...features) => (answer = (response) => response.end(JSON.stringify({ features })));
const geocoder = photonGeocoder(`http://127.0.0.1:${photon.address().port}/`, { timeoutMs: 1000 });
const server = useServer({ adapters: { geocoder } });

test('an address is placed at its house, asked for without floor and door', async () => {
  finds(house(56.1, 'Nørregade', '12'), house(56.16, 'Nørregade', '12b'));
  expect(await anAddress(await aCustomer(server))).toMatchObject({
    line: 'Nørregade 12B, 3. th.',
    lat: 56.16,
    lng: 10.2,
    placedBy: 'geocoder',
  });
  expect(asked.searchParams.get('q')).toBe('Nørregade 12B, 8000 Aarhus C');
});

test('a guess at another street or town is not believed', async () => {
  finds(house(56.1, 'Nørreport', '12B'), house(55.4, 'Nørregade', '12B', { postcode: '5000' }));
  expect(await anAddress(await aCustomer(server))).toMatchObject({ placedBy: 'postal_code' });
});

test('suggestions name each address once, and leave out towns and other countries', async () => {
  finds(
    house(56.16, 'Nørregade', '12', { name: 'A bakery' }),
    house(56.16, 'Nørregade', '12', { name: 'A florist' }),
    place(56.17, { type: 'street', name: 'Nørreport' }),
    place(56.4, { type: 'city', name: 'Nørre Snede' }),
    house(55.6, 'Norregatan', '1', { countrycode: 'SE' }),
  );
  const customer = await aCustomer(server);
  const { items } = await customer.call(suggestAddresses, {
    query: { text: 'Nørre', country: 'dk' },
  });
  expect(items.map(({ line }) => line)).toEqual(['Nørregade 12', 'Nørreport']);
});

test('a position gives its street', async () => {
  finds(house(56.16, 'Nørregade', '12'));
  const customer = await aCustomer(server);
  expect(await customer.call(getNearestAddress, { query: { lat: 56.16, lng: 10.2 } })).toEqual({
    line: 'Nørregade 12',
    postalCode: '8000',
    city: 'Aarhus C',
    country: 'dk',
  });
  expect(asked.pathname + asked.search).toContain('/reverse?lat=56.16&lon=10.2');
});

test.each([
  ['never answers', () => {}],
  ['refuses', (response) => response.writeHead(400).end('{"message":"No."}')],
  ['answers with a web page', (response) => response.end('<html>')],
  ['hangs up', (response) => response.destroy()],
])('when the geocoder %s, the postal code places the address', async (_, fault) => {
  answer = fault;
  expect(await anAddress(await aCustomer(server))).toMatchObject({ placedBy: 'postal_code' });
});
