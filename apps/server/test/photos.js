import { uploadPhoto } from '@bike-repair/core/contract/photos';
import sharp from 'sharp';

/** A picture of one colour. End it with a format, as in `aPicture().jpeg().toBuffer()`. */
export const aPicture = ({ width = 64, height = 48, colour = 'teal' } = {}) =>
  sharp({ create: { width, height, channels: 3, background: colour }, limitInputPixels: false });

/** A photo that this user has uploaded: `{ id }`. */
export const aPhoto = async (user, picture) =>
  user.call(uploadPhoto, { body: await aPicture(picture).jpeg().toBuffer() });
