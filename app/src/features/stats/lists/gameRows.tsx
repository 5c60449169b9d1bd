import type { GameCount, GameSummary } from '@tracker/core/stats';
import type { ReactNode } from 'react';

import { useOpenScreen } from '../../../navigation/hooks';
import { useOpenPlays } from '../../../navigation/useOpenPlays';
import { useLibraryView } from '../../../state/library';
import { RankingRow } from '../../../ui/figures/RankingRow';
import { formatCount, joinDetails } from '../../../ui/format';
import { ListRow } from '../../../ui/layout/ListRow';
import { GameCover } from '../../../ui/records/GameCover';
import { formatLastPlayed } from '../../collection/gameText';

const COVER_SIZE = 36;

interface GameCountRowProps {
  gameCount: GameCount;
  /** The play count that fills the bar. Without it, the row has no bar. */
  fullCount?: number;
  detail?: string;
}

/** A game with its plays in the period, which a tap opens. */
export function GameCountRow({ gameCount, fullCount, detail }: GameCountRowProps): ReactNode {
  const openPlays = useOpenPlays();
  const game = useLibraryView().getGame(gameCount.gameId);
  const { plays } = gameCount;
  const value = formatCount(plays.count, 'play');
  const rowProps = {
    leading: <GameCover game={game} size={COVER_SIZE} />,
    onPress: (): void => openPlays(game.name, plays.filter),
  };

  return fullCount === undefined ? (
    <ListRow
      title={game.name}
      description={value}
      accessibilityLabel={`${game.name}: ${value}`}
      {...rowProps}
    />
  ) : (
    <RankingRow
      name={game.name}
      value={value}
      detail={detail}
      fraction={plays.count / fullCount}
      {...rowProps}
    />
  );
}

/** A game of the collection. A tap opens the game, since it may have no plays to list. */
export function OwnedGameRow({ summary }: { summary: GameSummary }): ReactNode {
  const openScreen = useOpenScreen();
  const { game, plays } = summary;
  const description = joinDetails(
    formatLastPlayed(summary),
    plays.count > 0 && formatCount(plays.count, 'play'),
  );
  return (
    <ListRow
      title={game.name}
      description={description}
      leading={<GameCover game={game} size={COVER_SIZE} />}
      onPress={() => openScreen('GameDetail', { gameId: game.id })}
    />
  );
}
