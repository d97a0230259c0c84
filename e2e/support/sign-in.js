import { expect, tap } from './fixtures.js';

/** From the Sign in screen to the one that asks for the code. Returns the code that was mailed. */
export async function askForCode(page, server, email) {
  await page.getByLabel('E-mail address').fill(email);
  await tap(page, 'Send code');
  await expect(page.getByLabel('6-digit code')).toBeVisible();
  return server.mails.findLast((mail) => mail.to === email.trim().toLowerCase()).code;
}

export async function signIn(page, server, email) {
  const code = await askForCode(page, server, email);
  await page.getByLabel('6-digit code').fill(code);
  await expect(page).not.toHaveURL(/sign-in/);
}
