import {
  KEPT_PLAY_RETENTION_DAYS,
  type KeptPlay,
  listKeptPlays,
  restoreKeptPlay,
} from '@tracker/core/library';
import { type ReactNode, useMemo } from 'react';

import { useOpenScreen } from '../../navigation/hooks';
import { useLibraryState, useLibraryView } from '../../state/library';
import { useServices } from '../../state/services';
import { useCommand } from '../../state/useCommand';
import { Button } from '../../ui/controls/Button';
import { formatDate, formatNumber, formatTime, joinDetails } from '../../ui/format';
import { EmptyState } from '../../ui/layout/EmptyState';
import { List } from '../../ui/layout/List';
import { ListRow } from '../../ui/layout/ListRow';
import { Screen } from '../../ui/layout/Screen';
import { useSnackbar } from '../../ui/overlays/Snackbar';
import { GameCover } from '../../ui/records/GameCover';
import { Text } from '../../ui/Text';
import { getParticipantName } from '../plays/participantName';

const CAUSE_LABELS = {
  deleted: { device: 'Deleted', sync: 'Deleted on another device' },
  overwritten: { device: 'Edited', sync: 'Edited on another device' },
};

export function KeptPlaysScreen(): ReactNode {
  const { clock } = useServices();
  const keptPlaysById = useLibraryState((state) => state.keptPlays);
  const keptPlays = useMemo(
    () => listKeptPlays(keptPlaysById.values(), clock.now()),
    [keptPlaysById, clock],
  );

  return (
    <Screen title="Recently deleted" layout="fill">
      <List
        data={keptPlays}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <KeptPlayRow keptPlay={item} />}
        ListEmptyComponent={
          <EmptyState
            title="Nothing to restore"
            message={`When a play is deleted or edited, this device keeps the earlier version for ${KEPT_PLAY_RETENTION_DAYS} days.`}
          />
        }
      />
    </Screen>
  );
}

function KeptPlayRow({ keptPlay }: { keptPlay: KeptPlay }): ReactNode {
  const { id, play, reason, origin, keptAtMs } = keptPlay;
  const view = useLibraryView();
  const runCommand = useCommand();
  const openScreen = useOpenScreen();
  const showSnackbar = useSnackbar();
  const game = view.getGame(play.gameId);
  const results = play.participants.map((participant) => {
    const name = getParticipantName(view, participant);
    const { score, isWinner } = participant;
    return [name, score !== null && formatNumber(score), isWinner && '(won)']
      .filter(Boolean)
      .join(' ');
  });

  async function restorePlay(): Promise<void> {
    if (!(await runCommand((transaction) => restoreKeptPlay(transaction, id)))) return;
    showSnackbar('Play restored', {
      label: 'View',
      onPress: () => openScreen('PlayDetail', { playId: play.id }),
    });
  }

  return (
    <ListRow
      title={game.name}
      description={joinDetails(formatDate(Date.parse(play.playedAt)), results.join(', '))}
      leading={<GameCover game={game} />}
      trailing={
        <Button label="Restore" accessibilityLabel={`Restore ${game.name}`} onPress={restorePlay} />
      }
    >
      <Text variant="bodySmall" color="onSurfaceVariant">
        {CAUSE_LABELS[reason][origin]} {formatDate(keptAtMs)}, {formatTime(keptAtMs)}
      </Text>
    </ListRow>
  );
}
