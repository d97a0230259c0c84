import type { Feature } from '#platform/feature.ts';
import { getPhotoRoute } from './get-photo.ts';
import { uploadPhotoRoute } from './upload-photo.ts';

export { attachPhotos, requireOwnPhotos } from './attach-photos.ts';

export const photos: Feature = { routes: [uploadPhotoRoute, getPhotoRoute] };
