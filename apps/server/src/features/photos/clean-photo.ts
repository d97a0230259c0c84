import { createReadStream } from 'node:fs';
import { buffer } from 'node:stream/consumers';
import { photoSides, type PhotoSize } from '@bike-repair/core/contract/photos';
import { limits } from '@bike-repair/core/limits';
import { refuse } from '@bike-repair/core/problem';
import sharp from 'sharp';
import { oneAtATime } from '#platform/one-at-a-time.ts';
import { photoProblems } from './messages.ts';

// Each photo is read once, and the other cores belong to requests.
sharp.cache(false);
sharp.concurrency(1);

const readable = /^(?:\xff\xd8\xff|\x89PNG|RIFF.{4}WEBP)/s;
const heic = /^.{4}ftyp(?:hei[cxms]|hev[cx]|m[is]f1)/s;

/** Judges by the first bytes and the header, so that no other format's decoder sees the file. */
async function checkHeader(path: string): Promise<void> {
  const start = (await buffer(createReadStream(path, { end: 11 }))).toString('latin1');
  if (heic.test(start)) refuse(photoProblems.heic, 'body');
  if (!readable.test(start)) refuse(photoProblems.unknownFormat, 'body');
  const { width, height, isProgressive, format } = await sharp(path, { limitInputPixels: false })
    .metadata()
    .catch(() => refuse(photoProblems.damaged, 'body'));
  if (width * height > limits.photoPixels) refuse(photoProblems.tooManyPixels, 'body');
  if ((isProgressive || format === 'webp') && width * height > limits.wholePhotoPixels) {
    refuse(photoProblems.tooManyPixelsForFormat, 'body');
  }
}

// Phones write harmless oddities into their JPEGs, which the default would refuse.
const shrink = (photo: string | Uint8Array, size: PhotoSize) =>
  sharp(photo, { autoOrient: true, failOn: 'error' })
    .resize(photoSides[size], photoSides[size], { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: 80 })
    .toBuffer();

const inTurn = oneAtATime();

/** An upright JPEG in each size, with none of the original's metadata. */
export async function cleanPhoto(path: string): Promise<Record<PhotoSize, Uint8Array>> {
  await checkHeader(path);
  return inTurn(async () => {
    const full = await shrink(path, 'full').catch(() => refuse(photoProblems.damaged, 'body'));
    return { full, thumbnail: await shrink(full, 'thumbnail') };
  });
}
