import { File } from 'expo-file-system';
import { printAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

export interface Pdf {
  title: string;
  fileName: string;
  /** Fetches it if need be, and gives its address on the device. */
  uri: () => Promise<string>;
}

export interface PdfAction {
  name: 'share' | 'print' | 'save';
  run: (pdf: Pdf) => Promise<void>;
}

const mimeType = 'application/pdf';

async function share({ title, uri }: Pdf): Promise<void> {
  await shareAsync(await uri(), { mimeType, UTI: 'com.adobe.pdf', dialogTitle: title });
}

async function print({ uri }: Pdf): Promise<void> {
  await printAsync({ uri: await uri() }).catch((error: unknown) => {
    // iOS reports a closed print dialog as a failure.
    if ((error as { code?: string }).code !== 'ERR_PRINT_INCOMPLETE') throw error;
  });
}

/** Quick Look on iOS, and the PDF app on Android. A phone without one offers the share sheet. */
export async function viewPdf(pdf: Pdf): Promise<void> {
  const file = new File(await pdf.uri());
  if (await file.canPreview({ mimeType })) await file.preview({ title: pdf.title, mimeType });
  else await share(pdf);
}

export const pdfActions: readonly PdfAction[] = [
  { name: 'print', run: print },
  { name: 'share', run: share },
];
