import { addReport, getDocument } from '@bike-repair/core/contract/documents';
import * as action from '@bike-repair/core/contract/order-actions';
import { getOrder } from '@bike-repair/core/contract/orders';
import { refundPayment } from '@bike-repair/core/contract/payments';
import { sendQuote } from '@bike-repair/core/contract/quotes';
import { anAppointment, anOrder, payFor } from '#test/orders.js';
import { documentsOf } from '#test/payments.js';
import { readPdf } from '#test/pdf.js';
import { aCustomer, aUser, aWorkshop } from '#test/people.js';
import { aPhoto } from '#test/photos.js';
import { useServer } from '#test/use-server.js';

const server = useServer();

const expectAll = (text, parts) => parts.forEach((part) => expect(text).toContain(part));

async function quotePdf(items, { language = 'en', photoCount = 0 } = {}) {
  const customer = await aCustomer(server, { language });
  const { order, staff, read } = await anOrder(server, 'at_workshop', { customer });
  const photos = await Promise.all(Array.from({ length: photoCount }, () => aPhoto(staff)));
  const body = { items, deliveryIncludedOre: 10_000, photos: photos.map(({ id }) => id) };
  await staff.on(order, sendQuote, body);
  return readPdf(customer, documentsOf(await read(), 'quote')[0]);
}

test('a quote keeps every letter as it was typed, and shows its photos', async () => {
  const text = 'Łódź, Ærø, Straße, Yıldız, Київ, 3x9 -> <b>1/2"</b>';
  const pdf = await quotePdf([{ text, amountOre: 100 }], { photoCount: 4 });
  expect(pdf.text).toContain(text);
  expect(pdf.photoCount).toBe(4);
});

test.each(['王小明 髙橋さくら 김민준', 'محمد عمر', 'דוד כהן', 'ተስፋይ ნინო Արամ', 'Ladcykel 🚲'])(
  'a quote prints %s in its own letters',
  async (text) => {
    const pdf = await quotePdf([{ text, amountOre: 100 }]);
    expect(pdf.text).toContain(text);
  },
);

test('a script without a font prints as boxes, and a sentence without spaces wraps', async () => {
  const { text } = await quotePdf([{ text: `ᏣᎳᎩ ${'修'.repeat(100)}`, amountOre: 100 }]);
  expect(text).toMatch(/□□□ ?修{20,40} 修{20,40} 修{20,40} 1.00 kr/);
});

test('a quote is written in the customer’s language, its price list lines too', async () => {
  const item = { text: 'Ny kæde', translations: { de: 'Neue Kette' }, amountOre: 113_450 };
  const { text } = await quotePdf([item], { language: 'de' });
  expectAll(text, ['Angebot', 'Neue Kette 1.134,50 DKK', 'Gesamt 1.234,50 DKK']);
});

test('fifty long lines run over numbered pages, with none lost', async () => {
  const items = Array.from({ length: 50 }, (_, index) => ({
    text: `Line ${index}: ${index % 2 ? 'word '.repeat(37) : 'x\n'.repeat(90)}end`,
    amountOre: 100,
  }));
  const { pages, text } = await quotePdf(items);

  expectAll(
    text,
    items.map((item) => `${item.text.replace(/\s+/g, ' ')} 1.00 kr`),
  );
  expect(pages.length).toBeGreaterThan(2);
  pages.forEach((page, index) =>
    expectAll(page, ['Amount incl. VAT', `Page ${index + 1} of ${pages.length}`]),
  );
  expectAll(pages.at(-1), ['Transport of the bicycle', 'Total 150.00 kr']);
});

test('a receipt shows the seller and the VAT as they were when it was issued', async () => {
  const customer = await aCustomer(server, { language: 'da' });
  const { order, workshop } = await anOrder(server, 'in_repair', { customer });
  await server.db('workshops').where({ id: workshop.id }).update({ name: 'New', vatPercent: 19 });
  const [receipt] = documentsOf(order, 'receipt');

  expectAll((await readPdf(customer, receipt)).text, [
    'Test Cykler Testvej 1, 8000 Aarhus C',
    'CVR-nr. DK00000000',
    'Nummer R-0001',
    'Brake pads 300,00 kr.',
    'Moms 25 % 110,00 kr.',
    'Betalt i alt 550,00 kr.',
  ]);
  const { headers } = await customer.send(getDocument, { params: receipt });
  expect(headers['content-disposition']).toContain(`Kvittering-${order.number}-R-0001.pdf`);
});

test('payments made at the same moment get the workshop’s next numbers', async () => {
  const workshop = await aWorkshop(server);
  const casts = await Promise.all([1, 2, 3].map(() => anOrder(server, 'quote_sent', { workshop })));

  await Promise.all(casts.map(({ customer, order }) => payFor(customer, order.quotes[0])));
  await server.runJobs();

  const orders = await Promise.all(casts.map(({ read }) => read()));
  expect(orders.map((order) => documentsOf(order, 'receipt')[0].number).sort()).toEqual([1, 2, 3]);
});

test('refunds in parts name the receipt, and give back exactly its VAT', async () => {
  const { order, customer, manager, read } = await anOrder(server, 'in_repair');
  // Rounded one by one, these would hold 0, 0 and 10,999 øre.
  for (const amountOre of [2, 2, 54_996]) {
    await manager.on(order.payments[0], refundPayment, { amountOre, reason: 'Goodwill' });
  }
  await server.runJobs();

  const notes = server.db('documents').where({ orderId: order.id, kind: 'credit_note' });
  expect(await notes.sum('vatOre').first()).toEqual({ sum: 11_000 });
  const { text } = await readPdf(customer, documentsOf(await read(), 'credit_note').at(-1));
  expectAll(text, ['C-0003', 'Refund: Goodwill 549.96 kr', 'Corrects receipt R-0001']);
});

test('staff add a report with photos, and the customer is told', async () => {
  const { order, customer, staff, driver } = await anOrder(server, 'at_workshop');
  const body = { text: `The frame is cracked.\n${'More.\n'.repeat(80)}The end.` };
  const photoIds = [(await aPhoto(staff)).id];

  const report = await staff.on(order, addReport, { ...body, photoIds });

  const pdf = await readPdf(customer, report);
  expectAll(pdf.text, ['The frame is cracked.', 'The end. Written by Test Mechanic']);
  expect(pdf.photoCount).toBe(1);
  const titles = await server.db('notifications').where({ userId: customer.id }).pluck('title');
  expect(titles).toContain('New workshop report');
  expect(await driver.refusedOn(order, addReport, body)).toMatchObject({ status: 403 });
});

test('a transport record tells who, where, when, and who insures it', async () => {
  const { order, customer, driver, staff } = await anOrder(server, 'pickup_scheduled');
  await driver.on(order, action.pickUp, { photoId: (await aPhoto(driver)).id });
  const received = await staff.on(order, action.receive);

  const pdf = await readPdf(customer, documentsOf(received, 'transport_record')[0]);

  expectAll(pdf.text, ['From Nørregade 12B, 3. th.', 'Insurer Test Forsikring Policy number T-1']);
  expect(pdf.text).toMatch(/Collected.*Happened.*Reported.*Test Driver.*Received.*Test Mechanic/);
  expect(pdf.photoCount).toBe(1);
});

test('documents stay within the order, and a driver gets only their own legs’ records', async () => {
  const { order, customer, staff, driver, workshop, read } = await anOrder(server, 'ready');
  const second = await aUser(server, { role: 'staff', workshopId: workshop.id, isDriver: true });
  await staff.on(order, action.scheduleReturn, anAppointment(server, second));
  await second.on(order, action.dispatch);
  await second.on(order, action.deliver);
  const { documents } = await read();
  const [pickup, delivery] = documentsOf({ documents }, 'transport_record');
  async function openTo(user) {
    const answers = await Promise.all(
      documents.map((params) => user.send(getDocument, { params })),
    );
    return documents.filter((_, index) => answers[index].status !== 404);
  }

  expect(await openTo(customer)).toEqual(documents);
  expect(await openTo(driver)).toEqual([pickup]);
  expect(await openTo(second)).toEqual([delivery]);
  expect((await second.on(order, getOrder)).documents).toEqual([delivery]);
  expect(await openTo(await aCustomer(server))).toEqual([]);
  expect(await openTo((await aWorkshop(server)).manager)).toEqual([]);
});

test('a PDF is made once and kept, and goes when its order is erased', async () => {
  const { order, customer } = await anOrder(server, 'quote_sent');
  const [quote] = documentsOf(order, 'quote');
  const stored = () => server.db('files').whereLike('key', `%${quote.id}%`);
  const first = await customer.on(quote, getDocument);
  expect(await stored().pluck('bytes')).toEqual([first]);

  await stored().update({ bytes: Buffer.from('kept') });
  expect(String(await customer.on(quote, getDocument))).toBe('kept');

  await server.db('orders').where({ id: order.id }).delete();
  await server.runJobs();
  expect(await stored()).toEqual([]);
});
