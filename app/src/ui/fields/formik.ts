import { type FormikErrors, getIn, setIn, useField, useFormikContext } from 'formik';
import type { ZodType } from 'zod';

/** Runs `schema` over a form's values and keeps the first message for each field. */
export function validateWithSchema<Values>(schema: ZodType, values: Values): FormikErrors<Values> {
  let errors: FormikErrors<Values> = {};
  for (const { path, message } of schema.safeParse(values).error?.issues ?? []) {
    const name = path.join('.');
    if (getIn(errors, name) === undefined) {
      errors = setIn(errors, name, message) as FormikErrors<Values>;
    }
  }
  return errors;
}

export interface FieldBinding<Value> {
  value: Value;
  error: string | undefined;
  onChange: (value: Value) => void;
}

/**
 * The props that bind a control to the Formik field `name`. Errors appear from the first Save, not
 * on blur, because a message inserted on blur moves the control that the user is about to tap.
 */
export function useFieldBinding<Value = string>(name: string): FieldBinding<Value> {
  const [{ value }, { error }, { setValue }] = useField<Value>(name);
  const { submitCount } = useFormikContext();
  return {
    value,
    error: submitCount > 0 ? error : undefined,
    onChange: (nextValue) => void setValue(nextValue),
  };
}
