import type { ResolvedPlay } from '@tracker/core/library';
import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useIsShownInDetailPane, useOpenScreen } from '../../../navigation/hooks';
import { useLibraryView } from '../../../state/library';
import { formatDuration } from '../../../ui/format';
import { ListRow } from '../../../ui/layout/ListRow';
import { GameCover } from '../../../ui/records/GameCover';
import { Text } from '../../../ui/Text';
import { PlayOutcome } from '../PlayOutcome';

interface PlayRowProps {
  play: ResolvedPlay;
  /** Replaces the game's cover and name, in a list of one game's plays. */
  title?: string;
}

export const PlayRow = memo(function PlayRow({ play, title }: PlayRowProps): ReactNode {
  const view = useLibraryView();
  const openScreen = useOpenScreen();
  const isSelected = useIsShownInDetailPane(play.id);
  const game = view.getGame(play.gameId);
  const expansionNames = view.getPlayExpansions(play).map(({ name }) => name);

  return (
    <ListRow
      title={title ?? game.name}
      leading={title === undefined && <GameCover game={game} />}
      trailing={
        play.durationMin !== null && (
          <Text variant="labelMedium" color="onSurfaceVariant" style={styles.duration}>
            {formatDuration(play.durationMin)}
          </Text>
        )
      }
      isSelected={isSelected}
      onPress={() => openScreen('PlayDetail', { playId: play.id })}
    >
      {expansionNames.length > 0 && (
        <Text variant="bodySmall" color="onSurfaceVariant" numberOfLines={1}>
          + {expansionNames.join(', ')}
        </Text>
      )}
      <PlayOutcome play={play} />
    </ListRow>
  );
});

const styles = StyleSheet.create({ duration: { maxWidth: '25%', textAlign: 'right' } });
