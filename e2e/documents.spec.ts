import { readFile } from 'node:fs/promises';
import { readPdf } from '../apps/server/test/pdf.js';
import { anOrder, expect, tap, test } from './support/fixtures.js';
import { choosePhoto } from './support/photos.js';

test('a customer opens a receipt in a new tab, and downloads it', async ({ server, open }) => {
  const { order, customer } = await anOrder(server, 'in_repair');
  const page = await open(customer, `/orders/${order.id}`);
  // Not every headless browser has a viewer, so the tab is judged by where it is sent.
  await page.evaluate(() => {
    Object.defineProperty(navigator, 'pdfViewerEnabled', { value: true });
    window.open = () => ({ location: { replace: (url) => (window.shownInTab = url) } });
  });

  await tap(page, /^Receipt R-0001 550 kr/);
  await page.waitForFunction(() => window.shownInTab);
  const shown = await page.evaluate(async () => (await fetch(window.shownInTab)).text());
  expect(shown).toMatch(/^%PDF/);

  const saving = page.waitForEvent('download');
  await tap(page, 'Download Receipt R-0001');
  const saved = await saving;
  expect(saved.suggestedFilename()).toBe(`Receipt-${order.number}-R-0001.pdf`);
  const receipt = order.documents.find(({ kind }) => kind === 'receipt');
  expect(await readFile(await saved.path())).toEqual((await readPdf(customer, receipt)).bytes);
});

test('a report sent while its photo is still uploading has the photo', async ({ server, open }) => {
  const { order, customer, staff, read } = await anOrder(server, 'at_workshop');
  const page = await open(staff, `/jobs/${order.id}`);
  const slowUpload = new Promise((resolve) => void page.route('**/api/photos', resolve));

  await tap(page, 'Add report');
  await page.getByRole('textbox', { name: 'What you found or did' }).fill('The frame is cracked.');
  await tap(page, /^Close$/);
  await tap(page, 'Add report');
  await choosePhoto(page);
  const upload = await slowUpload;
  await tap(page, 'Send report');
  await upload.continue();

  await expect(page.getByRole('button', { name: /^Workshop report/ })).toBeVisible();
  const pdf = await readPdf(customer, (await read()).documents.at(-1));
  expect(pdf).toMatchObject({ text: expect.stringContaining('frame is cracked'), photoCount: 1 });
});
