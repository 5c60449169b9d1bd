import type { ComponentType, ReactNode } from 'react';

import { TextField, type TextFieldProps } from '../../../../ui/fields/TextField';
import { usePlayFormContext } from '../state/contexts';
import { ErrorTarget } from './ErrorTarget';

interface FormTextFieldProps extends TextFieldProps {
  fieldName: string;
  component?: ComponentType<TextFieldProps>;
}

/** A field with its error. It uses the system keyboard, so focusing it closes the score keypad. */
export function FormTextField({
  fieldName,
  component: Component = TextField,
  ...props
}: FormTextFieldProps): ReactNode {
  const { errors, closeKeypad } = usePlayFormContext();
  return (
    <ErrorTarget fieldNames={[fieldName]}>
      <Component error={errors[fieldName]} onFocus={closeKeypad} {...props} />
    </ErrorTarget>
  );
}
