import { isPlayerNameTaken, savePlayer } from '@tracker/core/library';
import { getDefaultPlayerColor, playerNameSchema } from '@tracker/core/model';
import { listPlayerChoices } from '@tracker/core/playForm';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLibraryView } from '../../../../state/library';
import { useServices } from '../../../../state/services';
import { useCommand } from '../../../../state/useCommand';
import { SwitchRow } from '../../../../ui/controls/SwitchRow';
import { GUEST_NAME } from '../../../../ui/labels';
import { ListRow } from '../../../../ui/layout/ListRow';
import { PlayerPicker } from '../../../../ui/records/pickers';
import { PlayerAvatar } from '../../../../ui/records/PlayerAvatar';
import { spacing } from '../../../../ui/theme';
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
  const [isMe, setIsMe] = useState(view.players.size === 0);

  async function createPlayer(name: string, onCreated: () => void): Promise<void> {
    const player = { id: createId(), name, isMe, color: getDefaultPlayerColor(view.players.size) };
    if (!(await runCommand((transaction) => savePlayer(transaction, player)))) return;
    setIsMe(false);
    onCreated();
    onSelect(player.id);
  }

  function renderHeader(query: string, clearQuery: () => void): ReactNode {
    const name = query.trim();
    if (name !== '') {
      return isPlayerNameTaken(view, name) ? null : (
        <>
          <CreateRecordRow
            name={name}
            nameSchema={playerNameSchema}
            description="New player"
            onCreate={() => createPlayer(name, clearQuery)}
          />
          {!view.me && (
            <View style={styles.meSwitch}>
              <SwitchRow label="This is me" value={isMe} onChange={setIsMe} />
            </View>
          )}
        </>
      );
    }
    if (onSelectGuest) {
      const avatar = <PlayerAvatar player={null} />;
      return <ListRow title={GUEST_NAME} leading={avatar} onPress={onSelectGuest} />;
    }
    if (players.length > 0) return null;
    return (
      <ListRow title="No players yet" description="Type a name to add one, starting with yours." />
    );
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

const styles = StyleSheet.create({ meSwitch: { paddingHorizontal: spacing.lg } });
