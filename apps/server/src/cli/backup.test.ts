import { statSync, writeFileSync } from 'node:fs';
import { getDocument } from '@bike-repair/core/contract/documents';
import { getOrder } from '@bike-repair/core/contract/orders';
import { getPhoto } from '@bike-repair/core/contract/photos';
import { bikeRepair, useFolder } from '#test/cli.js';
import { clientFor } from '#test/client.js';
import { createDatabase } from '#test/database.js';
import { anOrder } from '#test/orders.js';
import { aPhoto } from '#test/photos.js';
import { startTestServer } from '#test/test-server.js';
import { useServer } from '#test/use-server.js';

const server = useServer();
const inFolder = useFolder();
const on = (DATABASE_URL, ...args) => bikeRepair(args, { DATABASE_URL }).ended;
const refusal = (words) => ({ code: 1, output: expect.stringContaining(words) });

test('a backup restores into an empty database with orders, photos and receipts whole', async () => {
  const { order, customer } = await anOrder(server, 'delivered');
  const photo = await aPhoto(customer);
  const receipt = order.documents.find(({ kind }) => kind === 'receipt');
  const everything = async (client) => ({
    order: await client.on(order, getOrder),
    photo: await client.on(photo, getPhoto),
    receipt: await client.on(receipt, getDocument),
  });
  const before = await everything(customer);
  const { databaseUrl, secret } = server.services.config;
  const [file, empty] = [inFolder('backup'), await createDatabase({ template: 'template0' })];

  expect(await on(databaseUrl, 'backup', file)).toMatchObject({ code: 0 });
  expect(statSync(file).mode & 0o077).toBe(0);
  expect(await on(empty, 'restore', file)).toMatchObject({ code: 0 });

  const restored = await startTestServer({ databaseUrl: empty, config: { secret } });
  try {
    expect(await everything(clientFor(restored.url, customer.token))).toEqual(before);
    const next = await anOrder(restored);
    expect(next.order.number).toBeGreaterThan(order.number);
  } finally {
    await restored.stop();
  }
});

test('neither command overwrites anything, or takes a mistyped folder for an empty one', async () => {
  const { databaseUrl } = server.services.config;
  const file = inFolder('notes');
  writeFileSync(file, 'Not a backup');
  const empty = await createDatabase({ template: 'template0' });

  expect(await on(databaseUrl, 'backup', file)).toEqual(refusal('exists already'));
  expect(await on(databaseUrl, 'restore', file)).toEqual(refusal('not empty'));
  expect(await on(empty, 'restore', file)).toEqual(refusal('Nothing was changed'));
  expect(await on('', 'backup', inFolder('new'), '--data', inFolder('typo'))).toEqual(
    refusal('There is no database'),
  );
});
