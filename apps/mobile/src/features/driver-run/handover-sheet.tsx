import { driverReport, type Stop } from '@bike-repair/core/contract/run';
import { reportNames } from '@bike-repair/core/messages/legs';
import * as v from 'valibot';
import { useForm } from '@/platform/form';
import { useLanguage } from '@/platform/language';
import { FormField } from '@/ui/form-field';
import { FormSheet } from '@/ui/form-sheet';
import { common } from '@/ui/messages';
import { Text } from '@/ui/text';
import { confirmLabels, messages } from './messages';
import { queueReport } from './queue/queue';

export interface Handover {
  stop: Stop;
  kind: 'handed_over' | 'nobody_home';
}

const noteOnly = v.pick(driverReport, ['note']);

/** Asks once more, since a report cannot be taken back, and takes a photo and a note with it. */
export function HandoverSheet({ stop, kind, onClose }: Handover & { onClose: () => void }) {
  const { t } = useLanguage();
  const form = useForm(noteOnly, { note: '' }, async ({ note }) => {
    await queueReport(stop, kind, { note });
    onClose();
  });
  const handedOver = kind === 'handed_over';
  return (
    <FormSheet
      form={form}
      title={t(reportNames[stop.kind][kind])}
      submitLabel={t(handedOver ? confirmLabels[stop.kind] : messages.confirmNobodyHome)}
      onClose={onClose}
    >
      <Text variant="strong">{`${stop.address.line} · ${stop.bike.label}`}</Text>
      <FormField form={form} name="note" label={t(common.optional(t(messages.note)))} />
    </FormSheet>
  );
}
