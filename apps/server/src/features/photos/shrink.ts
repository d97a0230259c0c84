import sharp from 'sharp';

// Each photo is read once, and the other cores belong to requests.
sharp.cache(false);
sharp.concurrency(1);

/** An upright JPEG with no side longer than `side`, or nothing if the photo is damaged. */
export const shrink = (photo: string | Uint8Array, side: number): Promise<Uint8Array | undefined> =>
  // Phones write harmless oddities into their JPEGs, which the default would refuse.
  sharp(photo, { autoOrient: true, failOn: 'error' })
    .resize(side, side, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: 80 })
    .toBuffer()
    .catch(() => undefined);
