import { getMe } from '@bike-repair/core/contract/accounts';
import { addBike, listBikes } from '@bike-repair/core/contract/bikes';
import { bookOrder } from '@bike-repair/core/contract/booking';
import { getOrder } from '@bike-repair/core/contract/orders';
import supertest from 'supertest';
import { clientFor } from '#test/client.js';
import { aBooking } from '#test/orders.js';
import { aCustomer, aWorkshop } from '#test/people.js';
import { useServer } from '#test/use-server.js';

const server = useServer();

async function postBike(type, text) {
  const customer = await aCustomer(server);
  const request = supertest(server.url).post(addBike.path).auth(customer.token, { type: 'bearer' });
  const response = await request.type(type).send(text);
  expect(response.type).toBe('application/problem+json');
  expect((await customer.call(listBikes)).items).toEqual([]);
  return response.body;
}

test.each([undefined, 'not-a-token'])('the token %s gets 401', async (token) => {
  const problem = await clientFor(server.url, token).refused(getMe);
  expect(problem).toMatchObject({ status: 401, code: 'signed_out' });
});

test('every field at fault is named, in the language asked for', async () => {
  const customer = await aCustomer(server);
  const problem = await customer.refused(addBike, {
    body: { label: ' ', type: 'tandem' },
    headers: { 'Accept-Language': 'fr-FR, de-AT;q=0.8' },
  });

  expect(problem).toMatchObject({ status: 422, code: 'invalid_input' });
  expect(problem.fields).toEqual({
    label: 'Bitte ausfüllen.',
    type: expect.stringContaining('cargo'),
  });
});

test('a refusal is otherwise in the user’s own language', async () => {
  const customer = await aCustomer(server, { language: 'da' });
  const problem = await customer.refusedOn({ id: 'no-such-id' }, getOrder);
  expect(problem).toMatchObject({ status: 404, detail: 'Det kunne vi ikke finde.' });
});

test.each([
  ['broken JSON', 'json', '{"label": ', 400],
  ['a form', 'form', 'label=Racer&type=road', 400],
  ['a list for an object', 'json', '[]', 422],
  ['a character that cannot be stored', 'json', '{"label": "a\\u0000", "type": "road"}', 422],
])('%s is refused', async (_, type, text, status) => {
  expect(await postBike(type, text)).toMatchObject({ status });
});

test('a body past 100 KB is refused, with the limit', async () => {
  const body = { label: 'Racer', type: 'road', padding: 'x'.repeat(100 * 1024) };
  expect(await postBike('json', JSON.stringify(body))).toMatchObject({
    status: 413,
    detail: expect.stringContaining('100 KB'),
  });
});

test('text is counted as a person counts it', async () => {
  const customer = await aCustomer(server);
  const booking = await aBooking(customer, await aWorkshop(server));
  const withCyclists = (count) => ({ body: { ...booking, fault: '🚴🏽‍♀️'.repeat(count) } });

  expect((await customer.refused(bookOrder, withCyclists(9))).fields.fault).toContain('10');
  expect((await customer.refused(bookOrder, withCyclists(1001))).fields.fault).toContain('1000');
  expect((await customer.call(bookOrder, withCyclists(1000))).status).toBe('requested');
});

test.each(['/api/no-such-route', '/api/orders/%E0%A4%A'])(
  '%s gets a problem, not a page',
  async (path) => {
    const response = await supertest(server.url).get(path).accept('text/html');
    expect([response.clientError, response.type]).toEqual([true, 'application/problem+json']);
  },
);
