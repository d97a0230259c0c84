import { photoSizes, type PhotoSize } from '@bike-repair/core/contract/photos';
import type { Job } from '#platform/jobs.ts';
import type { Services } from '#platform/services.ts';

export const photoKey = (id: string, size: PhotoSize): string => `photos/${id}/${size}.jpg`;
export const photoKeys = (id: string): string[] => photoSizes.map((size) => photoKey(id, size));

/** Checks nobody's scope. */
export const readPhoto = ({ files }: Services, id: string, size: PhotoSize) =>
  files.get(photoKey(id, size));

/** The database queues this whenever photos are deleted. */
export const erasePhotoFiles: Job<{ ids: string[] }> = {
  name: 'erase-photo-files',
  run: ({ files }, { ids }) => files.remove(ids.flatMap(photoKeys)),
};
