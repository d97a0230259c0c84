import {
  listMessages,
  markMessagesRead,
  sendMessage,
} from '@bike-repair/core/contract/conversation';
import { getPhoto, photoUrlOf } from '@bike-repair/core/contract/photos';
import { limits } from '@bike-repair/core/limits';
import { anOrder } from '#test/orders.js';
import { aCustomer, aWorkshop } from '#test/people.js';
import { aPhoto } from '#test/photos.js';
import { useServer } from '#test/use-server.js';

const server = useServer();

const noticesOf = ({ id }) => server.db('notifications').where({ userId: id }).orderBy('sequence');
const textsOf = ({ items }) => items.map(({ text }) => text);

test('customer and workshop write to each other, and each is told in their language', async () => {
  const customer = await aCustomer(server, { language: 'da' });
  const { order, staff, driver } = await anOrder(server, 'pickup_scheduled', { customer });
  const photo = await aPhoto(customer);

  await customer.on(order, sendMessage, { photoIds: [photo.id] });
  await staff.on(order, sendMessage, { text: ' Vi kigger på det. ' });

  expect((await staff.on(order, listMessages)).items).toMatchObject([
    { from: 'workshop', authorName: 'Test Mechanic', text: 'Vi kigger på det.' },
    { from: 'customer', text: '', photos: [photoUrlOf(photo.id)] },
  ]);
  expect((await noticesOf(staff)).at(-1)).toMatchObject({
    title: `Message about #${order.number} Blue city bike`,
    body: 'Sent a photo',
  });
  expect((await noticesOf(customer)).at(-1)).toMatchObject({
    title: 'Besked fra Test Cykler',
    body: 'Vi kigger på det.',
  });
  await staff.on(photo, getPhoto);
  expect(await driver.refusedOn(photo, getPhoto)).toMatchObject({ status: 404 });
});

test('an internal note reaches colleagues, and leaves no trace for customer or driver', async () => {
  const { order, customer, staff, manager, driver } = await anOrder(server, 'pickup_scheduled');
  const told = await noticesOf(customer);
  const photo = await aPhoto(staff);

  const body = { text: 'Frame may be cracked.', photoIds: [photo.id], internal: true };
  const note = await staff.on(order, sendMessage, body);

  expect(await manager.on(order, listMessages)).toMatchObject({ items: [note], unread: 1 });
  await manager.on(photo, getPhoto);
  expect(await customer.on(order, listMessages)).toEqual({ items: [], next: null, unread: 0 });
  expect(await noticesOf(customer)).toEqual(told);
  const refusals = [
    await customer.refusedOn(photo, getPhoto),
    await customer.refusedOn(order, markMessagesRead, { messageId: note.id }),
    await driver.refusedOn(photo, getPhoto),
    await driver.refusedOn(order, listMessages),
    await customer.refusedOn(order, sendMessage, { text: 'Psst', internal: true }),
  ];
  expect(refusals.map(({ status }) => status)).toEqual([404, 404, 404, 403, 403]);
});

test('unread counts what others wrote after the last message seen', async () => {
  const { order, customer, staff } = await anOrder(server);
  const unread = async (user) => (await user.on(order, listMessages)).unread;
  const first = await staff.on(order, sendMessage, { text: 'One' });
  const second = await staff.on(order, sendMessage, { text: 'Two' });
  await staff.on(order, sendMessage, { text: 'Three' });
  expect([await unread(customer), await unread(staff)]).toEqual([3, 0]);

  await customer.on(order, markMessagesRead, { messageId: second.id });
  expect(await unread(customer)).toBe(1);

  // A slower device of theirs does not move the bookmark back.
  await customer.on(order, markMessagesRead, { messageId: first.id });
  expect(await unread(customer)).toBe(1);
});

test('older messages come a page at a time', async () => {
  const { order, customer } = await anOrder(server);
  for (const text of ['One', 'Two', 'Three']) await customer.on(order, sendMessage, { text });
  const read = (query) => customer.call(listMessages, { params: order, query });

  const newest = await read({ limit: 2 });
  const older = await read({ limit: 2, cursor: newest.next });

  expect([textsOf(newest), textsOf(older), older.next]).toEqual([['Three', 'Two'], ['One'], null]);
});

test('other customers and workshops find no conversation', async () => {
  const { order, customer } = await anOrder(server);
  const { id: messageId } = await customer.on(order, sendMessage, { text: 'Hello' });
  for (const outsider of [await aCustomer(server), (await aWorkshop(server)).manager]) {
    const refusals = [
      await outsider.refusedOn(order, listMessages),
      await outsider.refusedOn(order, sendMessage, { text: 'Hello' }),
      await outsider.refusedOn(order, markMessagesRead, { messageId }),
    ];
    expect(refusals.map(({ status }) => status)).toEqual([404, 404, 404]);
  }
});

test('an empty message, or someone else’s photo, is refused at its field', async () => {
  const { order, customer, staff } = await anOrder(server);
  const fieldsOf = async (body) => (await customer.refusedOn(order, sendMessage, body)).fields;
  expect(await fieldsOf({ text: ' \n ' })).toHaveProperty('text');
  expect(await fieldsOf({ photoIds: [(await aPhoto(staff)).id] })).toHaveProperty('photoIds');
  expect((await staff.on(order, listMessages)).items).toEqual([]);
});

test('someone who floods an order is stopped, and the other side can still write', async () => {
  const { order, customer, staff } = await anOrder(server);
  const row = { orderId: order.id, authorId: customer.id, from: 'customer', internal: false };
  const sent = { ...row, text: 'Hello?', photos: [], sentAt: new Date() };
  await server.db('messages').insert(Array(limits.messagesPerAuthorAndOrder).fill(sent));

  const { detail } = await customer.refusedOn(order, sendMessage, { text: 'Hello?' });

  expect(detail).toContain('500 messages');
  await staff.on(order, sendMessage, { text: 'We will call you.' });
});
