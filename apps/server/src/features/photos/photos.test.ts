import { addBike } from '@bike-repair/core/contract/bikes';
import * as action from '@bike-repair/core/contract/order-actions';
import { getPhoto, uploadPhoto } from '@bike-repair/core/contract/photos';
import { sendQuote } from '@bike-repair/core/contract/quotes';
import { limits } from '@bike-repair/core/limits';
import sharp from 'sharp';
import { anOrder, quoteOf550 } from '#test/orders.js';
import { aCustomer, aWorkshop } from '#test/people.js';
import { aPhoto, aPicture } from '#test/photos.js';
import { useServer } from '#test/use-server.js';
import { eraseUnusedPhotos } from './erase-photos.ts';
import { photoKeys } from './photo-files.ts';

const server = useServer();

const statusFor = async (user, { id }) => (await user.send(getPhoto, { params: { id } })).status;
const storedFiles = async () => (await server.db('files').count())[0].count;

test('a sideways JPEG comes back upright, smaller, and without its position', async () => {
  const customer = await aCustomer(server);
  const body = await aPicture({ width: 4000, height: 3000 })
    .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '56/1 9/1 0/1' } })
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();
  expect(await sharp(body).metadata()).toMatchObject({ orientation: 6, exif: expect.anything() });

  const params = await customer.call(uploadPhoto, { body });

  const full = await sharp(await customer.call(getPhoto, { params })).metadata();
  expect(full).toMatchObject({ format: 'jpeg', width: 1200, height: 1600 });
  expect(full.exif).toBeUndefined();
  const thumbnail = await customer.call(getPhoto, { params, query: { size: 'thumbnail' } });
  expect(await sharp(thumbnail).metadata()).toMatchObject({ width: 300, height: 400 });
});

test.each(['png', 'webp'])('a %s becomes a JPEG, and is not enlarged', async (format) => {
  const customer = await aCustomer(server);
  const body = await aPicture().toFormat(format).toBuffer();
  const photo = await customer.on(await customer.call(uploadPhoto, { body }), getPhoto);
  expect(await sharp(photo).metadata()).toMatchObject({ format: 'jpeg', width: 64 });
});

const fiveMegapixels = { width: 2500, height: 2000 };

test.each([
  ['jpeg', { width: 10_000, height: 5000 }, 800],
  ['png', fiveMegapixels, 1280],
  ['webp', fiveMegapixels, 1280],
])('a %s of %j that must be decoded whole is taken', async (format, size, height) => {
  const customer = await aCustomer(server);
  const body = await aPicture(size).toFormat(format, { progressive: true }).toBuffer();
  const photo = await customer.on(await customer.call(uploadPhoto, { body }), getPhoto);
  expect(await sharp(photo).metadata()).toMatchObject({ format: 'jpeg', width: 1600, height });
});

const halfOf = (bytes) => bytes.subarray(0, bytes.length / 2);
const noise = { type: 'gaussian', mean: 128, sigma: 30 };

test.each([
  [
    'HEIC bytes sent as a JPEG',
    /HEIC.*JPEG/,
    () => Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic'),
  ],
  ['an empty body', /JPEG, PNG or WebP/, () => Buffer.of()],
  ['a drawing in SVG', /JPEG, PNG or WebP/, () => Buffer.from('<svg width="9" height="9"/>')],
  ['a JPEG’s first bytes alone', /damaged/, () => Buffer.of(0xff, 0xd8, 0xff, 0xe0)],
  [
    'half a JPEG',
    /damaged/,
    () =>
      sharp({ create: { width: 400, height: 400, channels: 3, noise } })
        .jpeg()
        .toBuffer()
        .then(halfOf),
  ],
  [
    'over 50 megapixels',
    /50 megapixels/,
    () => aPicture({ width: 10_000, height: 5001 }).jpeg({ optimiseCoding: false }).toBuffer(),
  ],
  [
    'a very long strip',
    /65535 pixels/,
    () => aPicture({ width: 65_536, height: 1 }).png().toBuffer(),
  ],
  [
    'half a large progressive JPEG',
    /damaged/,
    () => aPicture(fiveMegapixels).jpeg({ progressive: true }).toBuffer().then(halfOf),
  ],
  [
    'half a large interlaced PNG',
    /damaged/,
    () => aPicture(fiveMegapixels).png({ progressive: true }).toBuffer().then(halfOf),
  ],
])('%s is refused with the cause, and nothing is kept', async (_, cause, makeBody) => {
  const customer = await aCustomer(server);
  const before = await storedFiles();
  const headers = { 'content-type': 'image/jpeg' };
  const { detail } = await customer.refused(uploadPhoto, { body: await makeBody(), headers });
  expect(detail).toMatch(cause);
  expect(await storedFiles()).toBe(before);
});

test('a file over 15 MB is refused by its stated length, before it is read', async () => {
  const customer = await aCustomer(server);
  const headers = { 'content-length': limits.photoBytes + 1, connection: 'close' };
  const refusal = await customer.refused(uploadPhoto, { body: Buffer.of(0), headers });
  expect(refusal).toMatchObject({ status: 413, detail: expect.stringContaining('15 MB') });
});

test('a file that states no length is refused once it passes 15 MB', async () => {
  const { token } = await aCustomer(server);
  const megabytes = Array(16).fill(Buffer.alloc(2 ** 20));
  const response = await fetch(server.url + uploadPhoto.path, {
    method: 'POST',
    headers: { authorization: `Bearer ${token}` },
    body: ReadableStream.from(megabytes),
    duplex: 'half',
  });
  expect(await response.json()).toMatchObject({ status: 413, code: 'too_large' });
});

test('an upload that is sent again gives the same photo, stored once', async () => {
  const customer = await aCustomer(server);
  const upload = { body: await aPicture().jpeg().toBuffer(), key: 'stop-a' };
  const first = await customer.call(uploadPhoto, upload);
  const stored = await storedFiles();

  expect(await customer.call(uploadPhoto, upload)).toEqual(first);
  expect(await storedFiles()).toBe(stored);
  expect(await statusFor(customer, first)).toBe(200);

  const body = await aPicture({ colour: 'red' }).jpeg().toBuffer();
  const reused = await customer.refused(uploadPhoto, { ...upload, body });
  expect(reused.code).toBe('idempotency_key_reused');
});

test('a photo is its owner’s alone until it is put on an order', async () => {
  const { order, customer, staff, driver } = await anOrder(server, 'pickup_scheduled');
  const photo = await aPhoto(driver);
  expect(await statusFor(customer, photo)).toBe(404);
  expect(await statusFor(staff, photo)).toBe(404);

  await driver.on(order, action.pickUp, { photoId: photo.id });

  expect(await statusFor(customer, photo)).toBe(200);
  expect(await statusFor(staff, photo)).toBe(200);
  expect(await statusFor(await aCustomer(server), photo)).toBe(404);
  expect(await statusFor((await aWorkshop(server)).manager, photo)).toBe(404);
  expect(await statusFor(server.stranger, photo)).toBe(401);
});

test('a quote’s photo reaches the customer, but not the driver', async () => {
  const { order, customer, staff, driver } = await anOrder(server, 'at_workshop');
  const photo = await aPhoto(staff);
  await staff.on(order, sendQuote, { ...quoteOf550, photos: [photo.id] });
  expect(await statusFor(customer, photo)).toBe(200);
  expect(await statusFor(driver, photo)).toBe(404);
});

test('a replacement keeps a colleague’s photos of the old quote, and no others of theirs', async () => {
  const { order, staff, manager } = await anOrder(server, 'at_workshop');
  const [quoted, unused] = [await aPhoto(staff), await aPhoto(staff)];
  const old = await staff.on(order, sendQuote, { ...quoteOf550, photos: [quoted.id] });
  const replaceWith = ({ id }) =>
    manager.on(order, sendQuote, { ...quoteOf550, replaces: old.id, photos: [id] });

  await expect(replaceWith(unused)).rejects.toThrow('answered 404');
  expect((await replaceWith(quoted)).photos).toEqual(old.photos);
});

test('a photo that nothing uses is erased after 30 days, files and all', async () => {
  const { order, customer, staff } = await anOrder(server, 'at_workshop');
  const [unused, ofBike, onOrder] = await Promise.all(
    [customer, customer, staff].map((user) => aPhoto(user)),
  );
  await customer.call(addBike, { body: { label: 'Red', type: 'road', photoId: ofBike.id } });
  await staff.on(order, action.addNote, { note: 'Worn chain.', photoId: onOrder.id });
  async function filesAfterDays(days) {
    server.clock.advanceMinutes(days * 24 * 60);
    await eraseUnusedPhotos.run(server.services);
    await server.runJobs();
    const filesOf = ({ id }) => server.db('files').whereIn('key', photoKeys(id)).pluck('key');
    return (await Promise.all([unused, ofBike, onOrder].map(filesOf))).map(({ length }) => length);
  }

  expect(await filesAfterDays(29)).toEqual([2, 2, 2]);
  expect(await filesAfterDays(2)).toEqual([0, 2, 2]);
});
