import type { ReactNode } from 'react';
import { useTask } from '@/platform/api/use-command';
import { useLanguage } from '@/platform/language';
import { Button } from './button';
import { common } from './messages';
import { ErrorNotice } from './notice';
import { Sheet } from './sheet';
import { Text } from './text';

interface Props {
  title: string;
  text?: string;
  confirmLabel: string;
  /** For when "Cancel" could be taken for the action itself. */
  keepLabel?: string;
  danger?: boolean;
  /** The sheet closes when this succeeds, and shows why if it fails. */
  onConfirm: () => unknown;
  onClose: () => void;
  children?: ReactNode;
}

/** Asks before what cannot be undone. */
export function ConfirmSheet(props: Props) {
  const { title, text, confirmLabel, keepLabel, danger, onConfirm, onClose, children } = props;
  const { t } = useLanguage();
  const confirm = useTask(async () => {
    await onConfirm();
    onClose();
  });
  const footer = (
    <>
      <ErrorNotice error={confirm.error} />
      <Button
        kind={danger ? 'danger' : 'primary'}
        label={confirmLabel}
        busy={confirm.busy}
        onPress={confirm.run}
      />
      <Button kind="quiet" label={keepLabel ?? t(common.cancel)} onPress={onClose} />
    </>
  );
  return (
    <Sheet title={title} onClose={onClose} footer={footer}>
      {text ? <Text>{text}</Text> : null}
      {children}
    </Sheet>
  );
}
