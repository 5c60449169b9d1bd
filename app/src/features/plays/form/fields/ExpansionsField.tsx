import { toggleExpansion } from '@tracker/core/playForm';
import { type ReactNode, useState } from 'react';

import { useOpenScreen } from '../../../../navigation/hooks';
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
  const openScreen = useOpenScreen();
  const { errors, updateValues } = usePlayFormContext();
  // A deleted expansion that the play used stays listed, also after it is unchecked.
  const [initialIds] = useState(expansionIds);
  const expansions = new Set([
    ...view.getGameExpansions(gameId),
    ...view.getPlayExpansions({ expansionIds: initialIds }),
  ]);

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
          <Chip
            icon="plus"
            label="Add expansion"
            onPress={() => openScreen('AddExpansion', { gameId })}
          />
        </ChipRow>
      </Field>
    </ErrorTarget>
  );
}
