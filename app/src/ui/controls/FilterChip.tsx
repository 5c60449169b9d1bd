import type { ReactNode } from 'react';

import { Chip } from './Chip';

interface FilterChipProps {
  name: string;
  /** The chosen value as text, or undefined while the filter is off. */
  value: string | undefined;
  onOpen: () => void;
  onClear: () => void;
}

/** Opens a filter's choices while it is off, and clears it while it is on. */
export function FilterChip({ name, value, onOpen, onClear }: FilterChipProps): ReactNode {
  if (value === undefined) return <Chip label={name} icon="chevron-down" onPress={onOpen} />;
  return (
    <Chip
      isSelected
      label={value}
      icon="x"
      accessibilityLabel={`${value}, remove filter`}
      onPress={onClear}
    />
  );
}
