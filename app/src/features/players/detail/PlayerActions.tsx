import { deletePlayer, isPlayerNameTaken, savePlayer } from '@tracker/core/library';
import type { Player } from '@tracker/core/model';
import { type ReactNode, useState } from 'react';

import { useLeaveRecord, useOpenScreen } from '../../../navigation/hooks';
import { useLibraryView } from '../../../state/library';
import { useCommand } from '../../../state/useCommand';
import { Card } from '../../../ui/layout/Card';
import { ListRow } from '../../../ui/layout/ListRow';
import { ConfirmDialog } from '../../../ui/overlays/ConfirmDialog';

interface PlayerActionsProps {
  player: Player;
  hasPlays: boolean;
}

export function PlayerActions({ player, hasPlays }: PlayerActionsProps): ReactNode {
  const { id: playerId, name, archived } = player;
  const view = useLibraryView();
  const runCommand = useCommand();
  const openScreen = useOpenScreen();
  const leaveRecord = useLeaveRecord();
  const [openDialog, setOpenDialog] = useState<'delete' | 'rename'>();
  const closeDialog = (): void => setOpenDialog(undefined);

  async function toggleArchived(): Promise<void> {
    if (archived && isPlayerNameTaken(view, name, playerId)) {
      setOpenDialog('rename');
      return;
    }
    await runCommand((transaction) =>
      savePlayer(transaction, { id: playerId, archived: !archived }),
    );
  }

  async function confirmDeletion(): Promise<void> {
    closeDialog();
    if (await runCommand((transaction) => deletePlayer(transaction, playerId))) {
      leaveRecord(playerId);
    }
  }

  return (
    <Card>
      <ListRow
        icon={archived ? 'archive-arrow-up' : 'archive'}
        title={archived ? 'Un-archive' : 'Archive'}
        description={
          archived
            ? 'Offer this player again when you log a play'
            : 'Hide from new plays; history and statistics stay'
        }
        onPress={toggleArchived}
      />
      {view.players.size > 1 && (
        <ListRow
          icon="merge"
          title="Merge with another player"
          onPress={() => openScreen('MergePlayer', { playerId })}
        />
      )}
      {!hasPlays && (
        <ListRow
          icon="trash"
          title="Delete"
          isDestructive
          onPress={() => setOpenDialog('delete')}
        />
      )}

      {openDialog === 'delete' && (
        <ConfirmDialog
          title={`Delete ${name}?`}
          message="This player has no plays, so no history is lost."
          confirmLabel="Delete"
          isDestructive
          onConfirm={confirmDeletion}
          onDismiss={closeDialog}
        />
      )}
      {openDialog === 'rename' && (
        <ConfirmDialog
          title="This name is in use"
          message={`Another player is called ${name} now. Rename this one to bring them back.`}
          confirmLabel="Rename"
          onConfirm={() => {
            closeDialog();
            openScreen('EditPlayer', { playerId });
          }}
          onDismiss={closeDialog}
        />
      )}
    </Card>
  );
}
