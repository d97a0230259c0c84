import { printAsync } from 'expo-print';

export async function printPage(html: string): Promise<void> {
  try {
    await printAsync({ html });
  } catch (error) {
    // iOS reports a print dialog that was merely closed as an error.
    if ((error as { code?: string }).code !== 'ERR_PRINT_INCOMPLETE') throw error;
  }
}
