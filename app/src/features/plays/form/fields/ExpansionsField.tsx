import { toggleExpansion } from '@tracker/core/playForm';
import { type ReactNode, useState } from 'react';

import { useLibraryView } from '../../../../state/library';
import { Chip, ChipRow } from '../../../../ui/controls/Chip';
import { Field } from '../../../../ui/fields/Field';
import { usePlayFormContext } from '../state/contexts';
import { ErrorTarget } from './ErrorTarget';

interface ExpansionsFieldProps {
  gameId: string;
  expansionIds: readonly string[];
}

export function ExpansionsField({ gameId, expansionIds }: ExpansionsFieldProps): ReactNode {
  const view = useLibraryView();
  const { errors, updateValues } = usePlayFormContext();
  // A deleted expansion that the play used stays listed, also after it is unchecked.
  const [initialIds] = useState(expansionIds);
  const expansions = new Set([
    ...view.getGameExpansions(gameId),
    ...view.getPlayExpansions({ expansionIds: initialIds }),
  ]);
  if (expansions.size === 0) return null;

  return (
    <ErrorTarget fieldNames={['expansionIds']}>
      <Field label="Expansions" error={errors.expansionIds}>
        <ChipRow role="group" aria-label="Expansions">
          {Array.from(expansions, ({ id, name }) => (
            <Chip
              key={id}
              role="checkbox"
              label={name}
              isSelected={expansionIds.includes(id)}
              onPress={() => updateValues((values) => toggleExpansion(values, id))}
            />
          ))}
        </ChipRow>
      </Field>
    </ErrorTarget>
  );
}
