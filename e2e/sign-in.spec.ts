import { anEmail } from '../apps/server/test/sign-in.js';
import {
  aCustomer,
  anOrder,
  expect,
  keptForOffline,
  shown,
  tap,
  test,
} from './support/fixtures.js';
import { askForCode, signIn } from './support/sign-in.js';

const stored = (page) => page.evaluate(() => JSON.stringify({ ...localStorage }));

test('someone follows a link, types an old code, and still ends where they were headed', async ({
  server,
  open,
}) => {
  const { email } = await aCustomer(server);
  const page = await open(undefined, '/settings/bikes');
  await page.getByLabel('E-mail address').fill('kunde.example.dk');
  await tap(page, 'Send code');
  await expect(page.getByRole('alert')).toContainText('such as name@example.com');

  const first = await askForCode(page, server, ` ${email.toUpperCase()}`);
  await tap(page, 'Send a new code');
  await expect(shown(page, 'A new code is on its way')).toBeVisible();
  await page.getByLabel('6-digit code').fill(first);
  await expect(page.getByRole('alert')).toContainText('Use the code in the newest e-mail');

  const { code } = server.mails.at(-1);
  await page.getByLabel('6-digit code').fill(`${code.slice(0, 3)} ${code.slice(3)}`);
  await expect(page.getByRole('heading', { name: 'Bicycles', exact: true })).toBeVisible();
});

test('a new user gets the language that they chose, and the country of their device', async ({
  server,
  open,
}) => {
  const email = anEmail();
  const page = await open(undefined, '/sign-in?next=//127.0.0.1:9/', { locale: 'de-DE' });
  await tap(page, 'English', 'radio');
  await signIn(page, server, email);

  await expect(page).toHaveURL(`${server.url}/orders`);
  expect(await server.db('users').where({ email })).toMatchObject([
    { language: 'en', country: 'de' },
  ]);
});

test('saved orders open after a restart without a network, also once the session has ended', async ({
  server,
  open,
}) => {
  const { customer, order } = await anOrder(server, 'picked_up');
  const page = await open(customer, '/orders', { serviceWorkers: 'allow' });
  await tap(page, /Blue city bike/, 'link');
  await expect(shown(page, order.fault)).toBeVisible();
  await keptForOffline(page);

  await page.context().setOffline(true);
  await page.goto('/');
  await expect(shown(page, 'You are offline. Showing saved data.')).toBeVisible();
  await tap(page, /Blue city bike/, 'link');
  await expect(shown(page, order.fault)).toBeVisible();

  await page.clock.setSystemTime(Date.now() + 21 * 3_600_000);
  await page.goto('/');
  await tap(page, 'Send code');
  await expect(page.getByRole('alert')).toContainText('Sign-in unavailable, try again');
  await tap(page, 'Show saved orders');
  await expect(shown(page, 'Blue city bike')).toBeVisible();

  await page.context().setOffline(false);
  await expect(page.getByRole('heading', { name: 'Sign in' })).toBeVisible();
});

for (const how of ['signed out', 'was timed out']) {
  test(`the next user of a device sees nothing of one who ${how}`, async ({ server, open }) => {
    const { customer } = await anOrder(server);
    const page = await open(customer, '/orders');
    await expect(shown(page, 'Blue city bike')).toBeVisible();
    if (how === 'signed out') {
      await tap(page, 'Settings', 'link');
      await tap(page, 'Sign out');
      await expect(page.getByLabel('E-mail address')).toHaveValue('');
    } else {
      await page.clock.setSystemTime(Date.now() + 21 * 3_600_000);
    }

    // With no answer to replace them, saved orders would stay on the screen.
    await page.route('**/api/orders', (request) => request.abort());
    await signIn(page, server, anEmail());
    await expect(shown(page, 'No connection')).toBeVisible();
    await expect(page.getByText('Blue city bike')).toHaveCount(0);
    for (const trace of ['Blue city bike', customer.email, customer.token]) {
      expect(await stored(page)).not.toContain(trace);
    }
  });
}
