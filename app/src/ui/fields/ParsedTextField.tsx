import { type ReactNode, useState } from 'react';

import { TextField, type TextFieldProps } from './TextField';

interface ParsedTextFieldProps extends TextFieldProps {
  /** How `value` reads while the user is not typing. */
  displayText: string;
  /** Returns the canonical form of `text`, or null if it is invalid. */
  parseText: (text: string) => string | null;
}

/** Reports valid text in canonical form and invalid text as typed, for the form to reject. */
export function ParsedTextField({
  value,
  displayText,
  parseText,
  onChange,
  onBlur,
  ...props
}: ParsedTextFieldProps): ReactNode {
  const [typed, setTyped] = useState<{ text: string; value: string }>();
  return (
    <TextField
      value={typed?.value === value ? typed.text : displayText}
      autoCorrect={false}
      onChange={(text) => {
        const nextValue = parseText(text) ?? text;
        setTyped({ text, value: nextValue });
        onChange(nextValue);
      }}
      onBlur={() => {
        setTyped(undefined);
        onBlur?.();
      }}
      {...props}
    />
  );
}
