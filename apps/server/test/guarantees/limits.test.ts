import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { bookOrder } from '@bike-repair/core/contract/booking';
import { cancel } from '@bike-repair/core/contract/order-actions';
import { sendQuote } from '@bike-repair/core/contract/quotes';
import { readImportFile } from '#cli/import-file.ts';
import { aBooking, anOrder, quoteOf550 } from '#test/orders.js';
import { aCustomer, aWorkshop } from '#test/people.js';
import { aPhoto } from '#test/photos.js';
import { useServer } from '#test/use-server.js';

const server = useServer();
const times = (count, work) => Promise.all(Array.from({ length: count }, work));

test('a customer has at most 100 active orders, also when they are booked at once', async () => {
  const customer = await aCustomer(server);
  const body = await aBooking(customer, await aWorkshop(server));
  const first = await customer.call(bookOrder, { body });
  for (let booked = 1; booked < 97; booked++) await customer.call(bookOrder, { body });

  const answers = await times(6, () => customer.send(bookOrder, { body }));

  expect(answers.filter(({ ok }) => !ok).map((answer) => answer.body.detail)).toEqual(
    Array(3).fill('You can have at most 100 active orders.'),
  );
  await customer.on(first, cancel);
  expect((await customer.call(bookOrder, { body })).status).toBe('requested');
});

test('a quote takes 10 photos and 50 items, and past that the limit is named', async () => {
  const { order, staff, read } = await anOrder(server, 'at_workshop');
  const photos = await times(11, async () => (await aPhoto(staff)).id);
  const items = Array(51).fill(quoteOf550.items[0]);

  const { fields } = await staff.refusedOn(order, sendQuote, { ...quoteOf550, items, photos });

  expect(fields).toEqual({ items: 'The most allowed is 50.', photos: 'The most allowed is 10.' });
  expect(await read()).toEqual(order);
  const atTheLimit = { ...quoteOf550, items: items.slice(1), photos: photos.slice(1) };
  expect((await staff.on(order, sendQuote, atTheLimit)).photos).toHaveLength(10);
});

test('the operator’s import reads 10 MB, and not a byte more', async () => {
  const folder = await mkdtemp(join(tmpdir(), 'import-'));
  const file = join(folder, 'large.csv');
  await writeFile(file, Buffer.alloc(10 * 2 ** 20));
  expect((await readImportFile(file)).length).toBe(10 * 2 ** 20);

  await writeFile(file, 'x', { flag: 'a' });
  await expect(readImportFile(file)).rejects.toThrow('The limit is 10 MB');
  await rm(folder, { recursive: true });
});
