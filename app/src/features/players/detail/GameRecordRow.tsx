import type { GameRecord } from '@tracker/core/stats';
import type { ReactNode } from 'react';

import { useOpenPlays } from '../../../navigation/useOpenPlays';
import { useLibraryView } from '../../../state/library';
import { RankingRow } from '../../../ui/figures/RankingRow';
import { formatCount, formatWinRate, formatWinRecord } from '../../../ui/format';
import { GameCover } from '../../../ui/records/GameCover';

export function GameRecordRow({ gameId, record: { plays, overall } }: GameRecord): ReactNode {
  const game = useLibraryView().getGame(gameId);
  const openPlays = useOpenPlays();
  const hasResults = overall.plays.count > 0;
  return (
    <RankingRow
      name={game.name}
      value={formatWinRate(overall.wins.count, overall.plays.count)}
      detail={
        hasResults ? formatWinRecord(overall) : `${formatCount(plays.count, 'play')}, not counted`
      }
      fraction={hasResults ? overall.wins.count / overall.plays.count : 0}
      leading={<GameCover game={game} size={40} />}
      onPress={() => openPlays(game.name, hasResults ? overall.plays.filter : plays.filter)}
    />
  );
}
