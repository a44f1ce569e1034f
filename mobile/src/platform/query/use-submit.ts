import { useState } from 'react';
import {
  get,
  useFormState,
  type FieldValues,
  type Path,
  type UseFormReturn,
} from 'react-hook-form';

import { ApiError, messageOf } from '../api/api-error';
import { useOneAtATime } from './use-one-at-a-time';

/**
 * Validates a form and saves it. The server's messages appear beside their fields, and any other
 * failure as `error`. The typed values always stay.
 */
export function useSubmit<Values extends FieldValues, Valid>(
  form: UseFormReturn<Values, unknown, Valid>,
  save: (values: Valid) => Promise<unknown>,
) {
  const { isSubmitting } = useFormState({ control: form.control });
  const [error, setError] = useState<string>();

  async function submit(values: Valid) {
    setError(undefined);
    await save(values).catch((failure: unknown) => setError(showOnFields(form, failure)));
  }

  const onPress = useOneAtATime(form.handleSubmit(submit));
  return { onPress, busy: isSubmitting, error };
}

/** Returns what no field could show. */
function showOnFields<Values extends FieldValues, Valid>(
  form: UseFormReturn<Values, unknown, Valid>,
  failure: unknown,
) {
  const problems = failure instanceof ApiError ? Object.entries(failure.fields) : [];
  if (problems.length === 0) return messageOf(failure);

  const unplaced: string[] = [];
  for (const [path, message] of problems) {
    if (get(form.getValues(), path) === undefined) unplaced.push(message);
    else form.setError(path as Path<Values>, { message }, { shouldFocus: true });
  }
  return unplaced.join('\n') || undefined;
}
