import { type ReactNode, useState } from 'react';

import { useLibraryView } from '../../../../state/library';
import { TextField } from '../../../../ui/fields/TextField';
import { GamePicker } from '../../../../ui/records/pickers';

interface GameNameFieldProps {
  value: string;
  onChange: (name: string) => void;
}

/** The name of a new game, or of one picked from the collection. */
export function GameNameField({ value, onChange }: GameNameFieldProps): ReactNode {
  const games = useLibraryView().gamesByName;
  const [isPicking, setIsPicking] = useState(false);
  const pickAction = {
    icon: 'library-big',
    label: 'Choose from the collection',
    onPress: () => setIsPicking(true),
  } as const;

  return (
    <>
      <TextField
        label="Which game are these plays of?"
        autoCapitalize="words"
        value={value}
        onChange={onChange}
        action={games.length > 0 ? pickAction : undefined}
      />
      {isPicking && (
        <GamePicker
          title="Game"
          items={games}
          onDismiss={() => setIsPicking(false)}
          onSelect={({ name }) => {
            setIsPicking(false);
            onChange(name);
          }}
        />
      )}
    </>
  );
}
