import type { Pdf, PdfAction } from './pdf';

async function save({ fileName, uri }: Pdf): Promise<void> {
  Object.assign(document.createElement('a'), { href: await uri(), download: fileName }).click();
}

/** In a new tab, whose viewer also prints. A browser without a viewer downloads it. */
export async function viewPdf(pdf: Pdf): Promise<void> {
  // Before the fetch, while it still counts as the user's own tap.
  const tab = navigator.pdfViewerEnabled ? window.open() : null;
  if (!tab) return save(pdf);
  try {
    tab.location.replace(await pdf.uri());
  } catch (error) {
    tab.close();
    throw error;
  }
}

export const pdfActions: readonly PdfAction[] = [{ name: 'save', run: save }];
