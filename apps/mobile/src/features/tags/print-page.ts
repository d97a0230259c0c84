import { print } from '@/platform/print';

export const printPage = (html: string): Promise<void> => print({ html });
