import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

/** Any type can be picked, because phones give CSV files many. Nothing if the user backs out. */
export async function pickSpreadsheet(): Promise<Blob | Uint8Array | undefined> {
  const [asset] = (await getDocumentAsync()).assets ?? [];
  return asset && new File(asset.uri).bytes();
}

/** Offers the file to the share sheet, from where it can be saved or mailed. */
export async function saveSpreadsheet(name: string, bytes: Uint8Array<ArrayBuffer>): Promise<void> {
  const file = new File(Paths.cache, `${name}.csv`);
  await file.write(bytes);
  await shareAsync(file.uri, { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' });
}
