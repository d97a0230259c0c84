import { getDocumentAsync } from 'expo-document-picker';

export async function pickSpreadsheet(): Promise<Blob | undefined> {
  const { assets } = await getDocumentAsync({ type: ['.csv', '.tsv', '.txt'], base64: false });
  return assets?.[0]?.file;
}

export function saveSpreadsheet(name: string, bytes: Uint8Array<ArrayBuffer>): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([bytes], { type: 'text/csv' }));
  link.download = `${name}.csv`;
  link.click();
  URL.revokeObjectURL(link.href);
}
