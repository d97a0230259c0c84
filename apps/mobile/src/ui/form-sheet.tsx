import type { FieldValues } from 'react-hook-form';
import type { Form } from '@/platform/form';
import { useLanguage } from '@/platform/language';
import { Button } from './button';
import { common } from './messages';
import { ErrorNotice } from './notice';
import { Sheet, type SheetProps } from './sheet';

interface Props extends Omit<SheetProps, 'footer'> {
  form: Pick<Form<FieldValues>, 'submit' | 'busy' | 'error'>;
  /** "Save" if left out. */
  submitLabel?: string;
  danger?: boolean;
}

/** A sheet around a `useForm`, whose `onSubmit` closes it. */
export function FormSheet({ form, submitLabel, danger, ...sheet }: Props) {
  const { t } = useLanguage();
  const footer = (
    <>
      <ErrorNotice error={form.error} />
      <Button
        kind={danger ? 'danger' : 'primary'}
        label={submitLabel ?? t(common.save)}
        busy={form.busy}
        onPress={form.submit}
      />
    </>
  );
  return <Sheet {...sheet} footer={footer} />;
}
