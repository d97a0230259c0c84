import { useController, type FieldValues, type Path } from 'react-hook-form';
import type { Form } from '@/platform/form';
import { TextField, type TextFieldProps } from './text-field';

interface Props<Values extends FieldValues, Output> extends TextFieldProps {
  form: Pick<Form<Values, Output>, 'control'>;
  name: Path<Values>;
}

/** A text field of a `useForm`. Other controls join a form through `Controller`. */
export function FormField<Values extends FieldValues, Output>({
  form,
  name,
  ...props
}: Props<Values, Output>) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control: form.control, name });
  return (
    <TextField
      ref={ref}
      value={typeof value === 'string' ? value : ''}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
      {...props}
    />
  );
}
