export { Photo, PhotoRow } from './photo';
export { AddPhotoButtons, PhotoField } from './photo-field';
export { PhotoTray } from './photo-tray';
export { pickPhoto, uploadPhoto, type PickedPhoto } from './pick-photo';
export { usePhotoUploads } from './use-photo-uploads';
