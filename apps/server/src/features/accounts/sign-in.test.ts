import {
  getMe,
  redeemCode,
  requestCode,
  signOut,
  updateMe,
} from '@bike-repair/core/contract/accounts';
import { clientFor } from '#test/client.js';
import { aCustomer } from '#test/people.js';
import { aCode, anEmail, signInByCode } from '#test/sign-in.js';
import { useServer } from '#test/use-server.js';

const server = useServer();
const refusalOf = (email, code) => server.stranger.refused(redeemCode, { body: { email, code } });

test('an address and a code are taken as people type them, and make one user', async () => {
  const code = await aCode(server, { email: ' Kunde@Example.dk' });
  const body = { email: 'kunde@example.dk', code: `${code.slice(0, 3)} ${code.slice(3)}` };
  const { token, user } = await server.stranger.call(redeemCode, { body });

  expect(user).toMatchObject({ email: 'kunde@example.dk', role: 'customer' });
  expect(await clientFor(server.url, token).call(getMe)).toEqual({ ...user, pushToken: null });
  expect((await signInByCode(server, { email: 'KUNDE@example.dk ' })).user.id).toBe(user.id);
});

test('a code keeps its leading zero', async () => {
  let email, code;
  do code = await aCode(server, { email: (email = anEmail()) });
  while (!code.startsWith('0'));

  expect((await refusalOf(email, code.slice(1))).fields.code).toContain('6 digits');
  const { user } = await server.stranger.call(redeemCode, { body: { email, code } });
  expect(user.email).toBe(email);
});

test('the first of two codes says to use the newest', async () => {
  const email = anEmail();
  const first = await aCode(server, { email });
  const code = await aCode(server, { email });

  expect((await refusalOf(email, first)).fields.code).toContain('newest');
  await server.stranger.call(redeemCode, { body: { email, code } });
  expect(await refusalOf(email, first)).toMatchObject({ status: 401 });
});

test('a code works once, also when it is sent twice at once', async () => {
  const email = anEmail();
  const body = { email, code: await aCode(server, { email }) };
  const answers = await Promise.all([1, 2].map(() => server.stranger.send(redeemCode, { body })));
  expect(answers.map(({ status }) => status).sort()).toEqual([200, 401]);
});

test('a code lives ten minutes, and fits no other address', async () => {
  const email = anEmail();
  const code = await aCode(server, { email });
  expect(await refusalOf(anEmail(), code)).toMatchObject({ status: 401 });
  server.clock.advanceMinutes(10);
  expect(await refusalOf(email, code)).toMatchObject({ code: 'expired_code' });
});

test('a code of five digits names the field', async () => {
  expect(await refusalOf(anEmail(), '12345')).toMatchObject({
    status: 422,
    fields: { code: 'Enter the 6 digits from the e-mail.' },
  });
});

test('asking for a code reveals nothing about the account', async () => {
  const { email: known } = await aCustomer(server, { language: 'de' });
  const ask = async (email) => {
    const { status, text } = await server.stranger.send(requestCode, { body: { email } });
    return { status, text, paragraphs: server.mails.at(-1).paragraphs };
  };
  expect(await ask(known)).toEqual(await ask(anEmail()));
});

test.each([
  ['de-DE,en;q=0.8', undefined, { language: 'de', country: 'de' }],
  ['de-AT', undefined, { language: 'de', country: 'dk' }],
  ['da', 'de', { language: 'da', country: 'de' }],
  ['fr-FR', undefined, { language: 'en', country: 'dk' }],
])('a new user who asks in %s from %s becomes %j', async (language, country, expected) => {
  const headers = { 'accept-language': language };
  const { user } = await signInByCode(server, { email: anEmail(), country }, headers);
  expect(user).toMatchObject(expected);
});

test('signing in again keeps what the user has set', async () => {
  const customer = await aCustomer(server);
  const body = { language: 'de', country: 'de', name: 'New Name' };
  await customer.call(updateMe, { body });
  expect((await signInByCode(server, { email: customer.email })).user).toMatchObject(body);
});

test('a session ends after 20 hours, however much it is used', async () => {
  const customer = await aCustomer(server);
  server.clock.advanceMinutes(20 * 60 - 1);
  await customer.call(getMe);
  server.clock.advanceMinutes(1);
  expect(await customer.refused(getMe)).toMatchObject({ status: 401 });
});

test('signing out ends that session and leaves the other device', async () => {
  const phone = await aCustomer(server);
  const tablet = clientFor(server.url, (await signInByCode(server, { email: phone.email })).token);
  await phone.call(signOut);

  expect(await phone.refused(getMe)).toMatchObject({ status: 401 });
  expect(await tablet.call(getMe)).toMatchObject({ id: phone.id });
});
