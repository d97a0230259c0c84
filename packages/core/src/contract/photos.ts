export const photoUrlOf = (photoId: string): string => `/api/photos/${photoId}`;
