import type { ReactNode } from 'react';

import { ChoiceChips } from '../../../ui/controls/ChoiceChips';
import { Field } from '../../../ui/fields/Field';
import type { FieldBinding } from '../../../ui/fields/formik';

interface ChoiceFieldProps<Value extends string> extends FieldBinding<Value> {
  label: string;
  options: Record<Value, string>;
}

export function ChoiceField<Value extends string>({
  error,
  ...props
}: ChoiceFieldProps<Value>): ReactNode {
  return (
    <Field label={props.label} error={error}>
      <ChoiceChips {...props} />
    </Field>
  );
}
