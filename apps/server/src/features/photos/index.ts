export { attachPhotos, requireOwnPhotos } from './attach-photos.ts';
