import { del, get, set } from 'idb-keyval';

// IndexedDB, because local storage ends at five megabytes, and a day's photos do not.
const keyOf = (name: string) => `queued-photos/${name}`;

export async function keepPhoto(name: string, uri: string): Promise<void> {
  // As bytes, since Safari stores no Blob in a private window.
  await set(keyOf(name), await (await fetch(uri)).arrayBuffer());
}

export async function readPhoto(name: string): Promise<Blob | Uint8Array | undefined> {
  const bytes = await get<ArrayBuffer>(keyOf(name));
  return bytes && new Uint8Array(bytes);
}

export const dropPhoto = (name: string): Promise<void> => del(keyOf(name));
