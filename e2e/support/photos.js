import { aPicture } from '../../apps/server/test/photos.js';
import { tap } from './fixtures.js';

export { aPhoto } from '../../apps/server/test/photos.js';

/** Taps the button, and picks a file in the browser's chooser: by default a camera's JPEG. */
export async function choosePhoto(
  page,
  { button = 'Add photo', buffer, picture = { width: 3000, height: 2000 } } = {},
) {
  buffer ??= await aPicture(picture).jpeg().toBuffer();
  const chooser = page.waitForEvent('filechooser');
  await tap(page, button);
  await (await chooser).setFiles({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer });
}
