import { addDays, fromWorkshopTime, toWorkshopTime } from '@bike-repair/core/rules/calendar';
import { anOrder, confirm, expect, field, sheetOf, shown, tap, test } from './support/fixtures.js';
import { choosePhoto } from './support/photos.js';
import { aPriceList, chooseAction } from './support/workshop.js';

async function addPhoto(page) {
  await choosePhoto(page);
  await expect(
    page.getByRole('group', { name: /^Photo/ }).getByRole('button', { name: /Remove/ }),
  ).toBeVisible();
}

test('a three-line quote from the price list takes five taps from the job', async ({
  server,
  open,
}) => {
  const { order, manager, staff, read } = await anOrder(server, 'at_workshop');
  await aPriceList(manager);
  const page = await open(staff, `/jobs/${order.id}`);
  await page.evaluate(() => {
    window.inputs = [];
    for (const type of ['pointerdown', 'keydown'])
      addEventListener(type, () => window.inputs.push(type), true);
  });

  for (const name of ['Create quote', 'Brake pads', 'Adjust gears', 'New chain', 'Send quote']) {
    await expect(page.getByRole('button', { name })).toBeInViewport();
    await tap(page, name);
  }

  await expect(shown(page, 'A quote is waiting for an answer.')).toBeVisible();
  expect(await page.evaluate(() => window.inputs)).toEqual(Array(5).fill('pointerdown'));
  const [quote] = (await read()).quotes;
  expect(quote).toMatchObject({ totalOre: 97_500, deliveryIncludedOre: 25_000 });
  expect(quote.items.map((item) => item.translations.de)).toEqual([
    'Bremsbeläge',
    'Schaltung einstellen',
    'Neue Kette',
  ]);
});

test('typed lines outlive a reload, an unclear amount is asked about, and a replacement keeps the photo', async ({
  server,
  open,
}) => {
  const { order, staff, read } = await anOrder(server, 'quote_sent');
  const page = await open(staff, `/jobs/${order.id}/quote`);
  await tap(page, 'Type a line');
  await field(page, 'Line 1').fill('New rear wheel');
  await field(page, 'Price of line 1').fill('1.234');
  await tap(page, 'Alternative to quote 1', 'radio');

  await page.reload();
  await tap(page, 'Send quote');
  await expect(shown(page, 'Thousands or decimals?')).toBeVisible();
  await field(page, 'Price of line 1').fill('1.234,50');
  await addPhoto(page);
  await tap(page, 'Send quote');

  await expect(page).toHaveURL(`/jobs/${order.id}`);
  expect((await read()).quotes[1]).toMatchObject({
    items: [{ text: 'New rear wheel', amountOre: 123_450 }],
    photos: [expect.any(String)],
    groupId: order.quotes[0].groupId,
    deliveryIncludedOre: 10_000,
  });

  await chooseAction(page, 'Replace quote 2');
  await tap(page, 'Send quote');
  await expect(page).toHaveURL(`/jobs/${order.id}`);
  const [, original, replacement] = (await read()).quotes;
  expect(replacement.photos).toEqual(original.photos);
});

test('a quote that no longer fits is replaced, and a phoned decline recorded', async ({
  server,
  open,
}) => {
  const { order, staff, read } = await anOrder(server, 'quote_sent', {
    handover: 'self_dropoff',
  });
  const page = await open(staff, `/jobs/${order.id}`);
  await chooseAction(page, 'Change return');
  await tap(page, 'Self collection', 'radio');
  await confirm(page, 'Confirm');

  await tap(page, 'Replace quote 1');
  await tap(page, 'Send quote');
  await expect(page.getByRole('button', { name: 'Call customer' })).toBeVisible();
  await chooseAction(page, 'Record quote 2 as declined');
  await field(page, 'Note').fill('Said no on the phone.');
  await confirm(page, 'Record quote 2 as declined');

  expect((await read()).quotes).toMatchObject([
    { state: 'withdrawn' },
    { state: 'declined', totalOre: 45_000 },
  ]);
});

test('a failed pickup gets a typed time and another driver', async ({ server, open }) => {
  const { order, staff, read } = await anOrder(server, 'pickup_scheduled');
  const page = await open(staff, `/jobs/${order.id}`);
  await chooseAction(page, 'Record a failed attempt');
  await field(page, 'Reason').fill('Nobody home.');
  await confirm(page, 'Record a failed attempt');

  await tap(page, 'Schedule pickup');
  await tap(sheetOf(page), 'Schedule pickup');
  await expect(page.getByRole('alert')).toHaveText('Choose a time.');
  const tomorrow = addDays(toWorkshopTime(new Date()).date, 1);
  for (const name of ['Tomorrow', 'Other time', 'Test Mechanic']) await tap(page, name, 'radio');
  await field(page, 'From').fill('7.30');
  await field(page, 'Until').fill('8');
  await confirm(page, 'Schedule pickup');

  expect((await read()).legs[1]).toMatchObject({
    driverId: staff.id,
    start: fromWorkshopTime(tomorrow, '07:30').toISOString(),
    end: fromWorkshopTime(tomorrow, '08:00').toISOString(),
  });
});

test('a wrong code hands nothing over, but a note can', async ({ server, open }) => {
  const { order, staff, read } = await anOrder(server, 'ready_for_collection');
  const page = await open(staff, `/jobs/${order.id}`);
  await tap(page, 'Hand over');
  await field(page, 'Collection code').fill('0000');
  await page.keyboard.press('Enter');
  await expect(page.getByRole('alert')).toHaveText('That is not this order’s code.');

  await tap(page, 'The customer has no code', 'switch');
  await field(page, 'Note').fill('Showed an ID card.');
  await addPhoto(page);
  await confirm(page, 'Hand over');

  expect((await read()).events.at(-1)).toMatchObject({
    status: 'collected',
    note: 'Showed an ID card.',
    photoUrl: expect.any(String),
  });
});

test('staff confirm a pickup and its arrival, each with a photo', async ({ server, open }) => {
  const { order, staff, read } = await anOrder(server, 'pickup_scheduled');
  const page = await open(staff, `/jobs/${order.id}`);
  await tap(page, 'Mark picked up');
  await addPhoto(page);
  await confirm(page, 'Mark picked up');
  await chooseAction(page, 'Receive with a photo');
  await addPhoto(page);
  await confirm(page, 'Receive with a photo');

  await expect(shown(page, 'Look it over, and send a quote.')).toBeVisible();
  expect((await read()).events.slice(-2)).toMatchObject([
    { status: 'picked_up', photoUrl: expect.any(String) },
    { status: 'at_workshop', photoUrl: expect.any(String) },
  ]);
});
