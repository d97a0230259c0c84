import type { Messages } from '@bike-repair/core/language';

export const lineTexts = {
  transport: {
    en: 'Transport of the bicycle',
    da: 'Transport af cyklen',
    de: 'Transport des Fahrrads',
  },
  returnFee: {
    en: 'Return delivery of the bicycle, without repair',
    da: 'Returlevering af cyklen uden reparation',
    de: 'Rücklieferung des Fahrrads ohne Reparatur',
  },
  refund: { en: 'Refund', da: 'Tilbagebetaling', de: 'Erstattung' },
} satisfies Messages;
