import type { FieldValues, Path, UseFormReturn } from 'react-hook-form';

import { Refusal } from '../../domain/refusal';
import { messageOf } from './errors';

/** Attaches `error` to the field that it names, or to `errors.root` if the form has no such field. */
export function setSubmitError<Values extends FieldValues>(
  form: Pick<UseFormReturn<Values>, 'getValues' | 'setError'>,
  error: unknown,
) {
  const fieldName = error instanceof Refusal ? error.body.field : undefined;
  const isFormField = fieldName !== undefined && fieldName in form.getValues();
  form.setError(
    isFormField ? (fieldName as Path<Values>) : 'root',
    { message: messageOf(error) },
    { shouldFocus: true },
  );
}
