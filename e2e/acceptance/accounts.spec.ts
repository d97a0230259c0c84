import { anEmail } from '../../apps/server/test/sign-in.js';
import { anOrder, expect, shown, test } from '../support/fixtures.js';
import { signIn } from '../support/sign-in.js';

const hoursFromNow = (hours) => Date.now() + hours * 3_600_000;

test('New account, empty app', async ({ server, open }) => {
  const page = await open();
  await signIn(page, server, anEmail());

  await expect(shown(page, 'No bookings yet')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Book a service' })).toBeVisible();
});

test('Session expiry', async ({ server, open }) => {
  const { customer } = await anOrder(server);
  const page = await open();
  await signIn(page, server, customer.email);

  await page.clock.setSystemTime(hoursFromNow(19));
  await page.reload();
  await expect(shown(page, 'Blue city bike')).toBeVisible();

  // Only the device's clock moves: the server would still take the token.
  await page.clock.setSystemTime(hoursFromNow(21));
  await page.reload();
  await expect(page.getByRole('heading', { name: 'Sign in' })).toBeVisible();
  await expect(page.getByText('Blue city bike')).toHaveCount(0);
});
