import { deleteGame, deleteGameWithPlays, saveGame } from '@tracker/core/library';
import { COLLECTION_STATUSES, type CollectionStatus, type Game } from '@tracker/core/model';
import { type ReactNode, useState } from 'react';

import { useLeaveRecord } from '../../../navigation/hooks';
import { useLibrary, useLibraryView } from '../../../state/library';
import { useCommand } from '../../../state/useCommand';
import { Chip, ChipRow } from '../../../ui/controls/Chip';
import { Field } from '../../../ui/fields/Field';
import { TextField } from '../../../ui/fields/TextField';
import { formatCount } from '../../../ui/format';
import { STATUS_LABELS } from '../../../ui/labels';
import { ConfirmDialog } from '../../../ui/overlays/ConfirmDialog';
import { useSnackbar } from '../../../ui/overlays/Snackbar';

const CONFIRMATION_WORD = 'DELETE';

interface DeleteGameDialogProps {
  game: Game;
  onDismiss: () => void;
}

/** For a game with plays, offers a status change, and deletes only after a typed confirmation. */
export function DeleteGameDialog({ game, onDismiss }: DeleteGameDialogProps): ReactNode {
  const library = useLibrary();
  const view = useLibraryView();
  const runCommand = useCommand();
  const leaveRecord = useLeaveRecord();
  const showSnackbar = useSnackbar();
  const [confirmationText, setConfirmationText] = useState('');
  const playCount = view.getGamePlays(game.id).length;
  const hasPlays = playCount > 0;
  const isConfirmed = confirmationText.trim().toUpperCase() === CONFIRMATION_WORD;

  async function confirmDeletion(): Promise<void> {
    const deleteCommand = isConfirmed ? deleteGameWithPlays : deleteGame;
    if (!(await runCommand((transaction) => deleteCommand(transaction, game.id)))) {
      onDismiss();
      return;
    }
    // A play that synced in meanwhile keeps the game, and the dialog then asks for the typed word.
    if (library.getView().findGame(game.id)) return;
    leaveRecord(game.id);
    showSnackbar('Game deleted');
  }

  async function changeStatus(status: CollectionStatus): Promise<void> {
    onDismiss();
    if (await runCommand((transaction) => saveGame(transaction, { id: game.id, status }))) {
      showSnackbar(`Status changed to ${STATUS_LABELS[status]}`);
    }
  }

  return (
    <ConfirmDialog
      title={`Delete ${game.name}?`}
      message={describeDeletion(playCount, view.getGameExpansions(game.id).length)}
      confirmLabel={hasPlays ? 'Delete game and plays' : 'Delete'}
      isDestructive
      isConfirmDisabled={hasPlays && !isConfirmed}
      onConfirm={confirmDeletion}
      onDismiss={onDismiss}
    >
      {hasPlays && (
        <>
          <Field label="To keep the plays, change its status instead">
            <ChipRow role="group" aria-label="Change status instead">
              {COLLECTION_STATUSES.filter((status) => status !== game.status).map((status) => (
                <Chip
                  key={status}
                  label={STATUS_LABELS[status]}
                  onPress={() => changeStatus(status)}
                />
              ))}
            </ChipRow>
          </Field>
          <TextField
            label={`Or type ${CONFIRMATION_WORD} to confirm`}
            autoCapitalize="characters"
            autoCorrect={false}
            value={confirmationText}
            onChange={setConfirmationText}
          />
        </>
      )}
    </ConfirmDialog>
  );
}

function describeDeletion(playCount: number, expansionCount: number): string {
  const dependents = [
    playCount > 0 && formatCount(playCount, 'play'),
    expansionCount > 0 && formatCount(expansionCount, 'expansion'),
  ].filter(Boolean);
  if (dependents.length === 0) return 'This game has no plays, so no history is lost.';
  return `Its ${dependents.join(' and ')} will be deleted with it.`;
}
