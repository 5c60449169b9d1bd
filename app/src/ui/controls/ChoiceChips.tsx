import type { ReactNode } from 'react';

import { Chip, ChipRow } from './Chip';

interface ChoiceChipsProps<Value extends string> {
  /** The accessible name of the group. */
  label: string;
  /** Labels by value, in display order. */
  options: Record<Value, string>;
  value: NoInfer<Value> | null;
  onChange: (value: Value) => unknown;
  isScrollable?: boolean;
}

/** A single choice among a few options. */
export function ChoiceChips<Value extends string>({
  label,
  options,
  value,
  onChange,
  isScrollable,
}: ChoiceChipsProps<Value>): ReactNode {
  return (
    <ChipRow role="radiogroup" aria-label={label} isScrollable={isScrollable}>
      {(Object.keys(options) as Value[]).map((option) => (
        <Chip
          key={option}
          role="radio"
          label={options[option]}
          isSelected={option === value}
          onPress={() => onChange(option)}
        />
      ))}
    </ChipRow>
  );
}
