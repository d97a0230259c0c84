import { photoSizes, type PhotoSize } from '@bike-repair/core/contract/photos';

export const photoKey = (id: string, size: PhotoSize): string => `photos/${id}/${size}.jpg`;
export const photoKeys = (id: string): string[] => photoSizes.map((size) => photoKey(id, size));
