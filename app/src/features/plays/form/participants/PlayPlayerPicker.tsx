import { isPlayerNameTaken, savePlayer } from '@tracker/core/library';
import { getDefaultPlayerColor, playerNameSchema } from '@tracker/core/model';
import { listPlayerChoices } from '@tracker/core/playForm';
import type { ReactNode } from 'react';

import { useLibraryView } from '../../../../state/library';
import { useServices } from '../../../../state/services';
import { useCommand } from '../../../../state/useCommand';
import { GUEST_NAME } from '../../../../ui/labels';
import { ListRow } from '../../../../ui/layout/ListRow';
import { PlayerPicker } from '../../../../ui/records/pickers';
import { PlayerAvatar } from '../../../../ui/records/PlayerAvatar';
import { CreateRecordRow } from '../fields/CreateRecordRow';

interface PlayPlayerPickerProps {
  title: string;
  checkedIds?: readonly string[];
  onSelect: (playerId: string) => void;
  /** Adds a row for a guest. */
  onSelectGuest?: () => void;
  onDismiss: () => void;
}

/** Lists the active players, and creates one from a name that none of them has. */
export function PlayPlayerPicker({
  onSelect,
  onSelectGuest,
  ...props
}: PlayPlayerPickerProps): ReactNode {
  const view = useLibraryView();
  const players = view.derive(listPlayerChoices);
  const { createId } = useServices();
  const runCommand = useCommand();

  async function createPlayer(name: string, onCreated: () => void): Promise<void> {
    const player = { id: createId(), name, color: getDefaultPlayerColor(view.players.size) };
    if (!(await runCommand((transaction) => savePlayer(transaction, player)))) return;
    onCreated();
    onSelect(player.id);
  }

  function renderHeader(query: string, clearQuery: () => void): ReactNode {
    const name = query.trim();
    if (name !== '') {
      return isPlayerNameTaken(view, name) ? null : (
        <CreateRecordRow
          name={name}
          nameSchema={playerNameSchema}
          description="New player"
          onCreate={() => createPlayer(name, clearQuery)}
        />
      );
    }
    if (onSelectGuest) {
      const avatar = <PlayerAvatar player={null} />;
      return <ListRow title={GUEST_NAME} leading={avatar} onPress={onSelectGuest} />;
    }
    if (players.length > 0) return null;
    return <ListRow title="No players yet" description="Type a name to add one." />;
  }

  return (
    <PlayerPicker
      searchLabel="Search or add a player"
      items={players}
      renderHeader={renderHeader}
      onSelect={({ id }) => onSelect(id)}
      {...props}
    />
  );
}
