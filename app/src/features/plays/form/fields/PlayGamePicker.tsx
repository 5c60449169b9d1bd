import { saveGame } from '@tracker/core/library';
import { type Game, gameNameSchema } from '@tracker/core/model';
import { listGameChoices } from '@tracker/core/playForm';
import { getNameKey } from '@tracker/core/rules';
import type { ReactNode } from 'react';

import { useLibrary, useLibraryView } from '../../../../state/library';
import { useServices } from '../../../../state/services';
import { useCommand } from '../../../../state/useCommand';
import { STATUS_LABELS } from '../../../../ui/labels';
import { GamePicker } from '../../../../ui/records/pickers';
import { CreateRecordRow } from './CreateRecordRow';

interface PlayGamePickerProps {
  /** Called before `onSelect` for a game that was created here. */
  onCreate: (gameId: string) => void;
  onSelect: (game: Game) => void;
  onDismiss: () => void;
}

/** Lists the recent games first, and creates a game that is not in the collection. */
export function PlayGamePicker({ onCreate, onSelect, onDismiss }: PlayGamePickerProps): ReactNode {
  const library = useLibrary();
  const games = useLibraryView().derive(listGameChoices);
  const { createId } = useServices();
  const runCommand = useCommand();

  async function createGame(name: string): Promise<void> {
    const id = createId();
    const isSaved = await runCommand((transaction) =>
      saveGame(transaction, { id, name, status: 'not_owned', scoringMode: 'highest' }),
    );
    if (!isSaved) return;
    onCreate(id);
    onSelect(library.getView().getGame(id));
  }

  function renderCreateRow(query: string): ReactNode {
    const name = query.trim();
    const nameKey = getNameKey(name);
    if (name === '' || games.some((game) => getNameKey(game.name) === nameKey)) return null;
    return (
      <CreateRecordRow
        name={name}
        nameSchema={gameNameSchema}
        description={STATUS_LABELS.not_owned}
        onCreate={() => createGame(name)}
      />
    );
  }

  return (
    <GamePicker
      title="Choose a game"
      searchLabel="Search or add a game"
      items={games}
      renderHeader={renderCreateRow}
      onSelect={onSelect}
      onDismiss={onDismiss}
    />
  );
}
