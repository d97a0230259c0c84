import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { newKey } from './api/idempotency-keys';
import { download } from './downloads';

/** Any type can be picked, because phones give CSV files many. Nothing if the user backs out. */
export async function pickSpreadsheet(): Promise<Blob | Uint8Array | undefined> {
  const [asset] = (await getDocumentAsync()).assets ?? [];
  return asset && new File(asset.uri).bytes();
}

/** Offers a fresh export to the share sheet. It lies with the downloads, which sign-out erases. */
export async function saveSpreadsheet(
  name: string,
  fetchBytes: () => Promise<Uint8Array<ArrayBuffer>>,
) {
  const mimeType = 'text/csv';
  const uri = await download({
    id: newKey(),
    fileName: `${name}.csv`,
    mediaType: mimeType,
    fetchBytes,
  });
  await shareAsync(uri, { mimeType, UTI: 'public.comma-separated-values-text' });
}
