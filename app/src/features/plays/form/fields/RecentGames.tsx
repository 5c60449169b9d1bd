import type { Game } from '@tracker/core/model';
import { listRecentGames } from '@tracker/core/playForm';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { useLibraryView } from '../../../../state/library';
import { ChipRow } from '../../../../ui/controls/Chip';
import { Touchable } from '../../../../ui/controls/Touchable';
import { GameCover } from '../../../../ui/records/GameCover';
import { Text } from '../../../../ui/Text';
import { spacing } from '../../../../ui/theme';

/** At the default text size. On a small phone part of the fifth cover shows, as a cue to scroll. */
const TILE_WIDTH = 70;

/** The covers of the games played last, on one line. */
export function RecentGames({ onSelect }: { onSelect: (game: Game) => void }): ReactNode {
  const games = useLibraryView().derive(listRecentGames);
  const { fontScale } = useWindowDimensions();
  if (games.length === 0) return null;
  return (
    <ChipRow isScrollable role="group" aria-label="Recent games">
      {games.map((game) => (
        <Touchable
          key={game.id}
          aria-label={game.name}
          onPress={() => onSelect(game)}
          style={[styles.tile, { width: TILE_WIDTH * fontScale }]}
        >
          <GameCover game={game} size={56} />
          <Text variant="labelMedium" numberOfLines={2} style={styles.name}>
            {game.name}
          </Text>
        </Touchable>
      ))}
    </ChipRow>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', gap: spacing.xs, paddingTop: spacing.sm },
  name: { alignSelf: 'stretch', textAlign: 'center' },
});
