import { noteText } from '@bike-repair/core/contract/order-actions';
import type { ReactNode } from 'react';
import * as v from 'valibot';
import { useForm } from '@/platform/form';
import { FormField } from '@/ui/form-field';
import { FormSheet } from '@/ui/form-sheet';
import { Text } from '@/ui/text';

const schema = v.object({ words: noteText });

interface Props {
  title: string;
  text: string;
  label: string;
  danger?: boolean;
  onSubmit: (words: string) => Promise<unknown>;
  onClose: () => void;
  children?: ReactNode;
}

/** For a step that needs a few words from staff. */
export function ReasonSheet({ text, label, onSubmit, children, ...sheet }: Props) {
  const form = useForm(schema, { words: '' }, ({ words }) => onSubmit(words).then(sheet.onClose));
  return (
    <FormSheet {...sheet} form={form} submitLabel={sheet.title}>
      <Text>{text}</Text>
      <FormField form={form} name="words" label={label} multiline autoFocus />
      {children}
    </FormSheet>
  );
}
