import { getDocumentAsync } from 'expo-document-picker';

export async function pickSpreadsheet(): Promise<Blob | undefined> {
  const { assets } = await getDocumentAsync({ type: ['.csv', '.tsv', '.txt'], base64: false });
  return assets?.[0]?.file;
}

export async function saveSpreadsheet(
  name: string,
  fetchBytes: () => Promise<Uint8Array<ArrayBuffer>>,
) {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([await fetchBytes()], { type: 'text/csv' }));
  link.download = `${name}.csv`;
  link.click();
  URL.revokeObjectURL(link.href);
}
