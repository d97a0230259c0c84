import { validationIn } from '@bike-repair/core/contract/validation';
import { valibotResolver } from '@hookform/resolvers/valibot';
import {
  useForm as useHookForm,
  type Control,
  type DefaultValues,
  type FieldValues,
  type Path,
  type UseFormReturn,
} from 'react-hook-form';
import type * as v from 'valibot';
import { Refused } from './api/errors';
import { useTask } from './api/use-command';
import { useLanguage } from './language';

export interface Form<Values extends FieldValues, Output = unknown> {
  control: Control<Values, unknown, Output>;
  fields: UseFormReturn<Values, unknown, Output>;
  submit: () => Promise<void>;
  busy: boolean;
  /** A failure that belongs to no field. */
  error: unknown;
}

const arriving = new Set<Promise<unknown>>();

/** Makes a form that is submitted now wait for a value on its way, such as a photo's id. */
export function holdForms(work: Promise<unknown>): Promise<unknown> {
  arriving.add(work);
  return work.finally(() => arriving.delete(work));
}

export const valuesHaveArrived = (): Promise<unknown> => Promise.all(arriving);

/** A form checked by the contract's own schema. The server's refusals land at their fields too. */
export function useForm<Values extends FieldValues, Output>(
  schema: v.GenericSchema<Values, Output>,
  defaultValues: NoInfer<DefaultValues<Values>>,
  onSubmit: (values: Output) => unknown,
): Form<Values, Output> {
  const { language } = useLanguage();
  const fields = useHookForm<Values, unknown, Output>({
    defaultValues,
    resolver: valibotResolver(schema, validationIn(language)),
  });

  async function send(values: Output) {
    try {
      await onSubmit(values);
    } catch (error) {
      const refused = Object.entries((error instanceof Refused && error.problem.fields) || {});
      const shown = refused.filter(
        ([name]) => fields.getValues(name as Path<Values>) !== undefined,
      );
      if (shown.length === 0) throw error;
      for (const [name, message] of shown) {
        fields.setError(name as Path<Values>, { message }, { shouldFocus: true });
      }
    }
  }

  const { run, busy, error } = useTask(async () => {
    await valuesHaveArrived();
    await fields.handleSubmit(send)();
  });
  return { control: fields.control, fields, submit: () => run(), busy, error };
}
