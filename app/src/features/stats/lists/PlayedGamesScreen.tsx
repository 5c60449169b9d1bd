import type { LibraryView } from '@tracker/core/library';
import {
  computeHIndex,
  computeOverview,
  DEFINITIONS,
  type GameCount,
  listMilestoneGames,
  listPlayedGames,
} from '@tracker/core/stats';
import { type ReactNode, useMemo } from 'react';

import type { RouteProps } from '../../../navigation/screenDefinition';
import { useLibraryView } from '../../../state/library';
import { formatCount } from '../../../ui/format';
import { describeScope } from '../scope/scopeText';
import type { StatsScope } from '../scope/statsScope';
import { useStatsScope } from '../scope/useStatsScope';
import { FigureListScreen } from './FigureListScreen';
import { GameCountRow } from './gameRows';

interface GameList {
  title: string;
  explanation: string;
  games: GameCount[];
  isRanking: boolean;
}

/** An unknown `list`, from a hand-edited URL, reads as every played game. */
function selectGameList(view: LibraryView, { filter, today }: StatsScope, list: string): GameList {
  if (list === 'new-to-me') {
    const { games } = computeOverview(view, filter, today).newToMe;
    return { title: 'New to me', explanation: DEFINITIONS.newToMe, games, isRanking: false };
  }
  const games = listPlayedGames(view, filter);
  if (list === 'h-index') {
    const explanation = DEFINITIONS.hIndex;
    return { title: 'H-index', explanation, games: computeHIndex(games).games, isRanking: true };
  }
  const milestone = listMilestoneGames(games).find(
    ({ minPlayCount }) => list === `at-least-${minPlayCount}`,
  );
  return {
    title: milestone ? `${milestone.minPlayCount}+ plays` : 'Most played',
    explanation: milestone ? DEFINITIONS.milestones : DEFINITIONS.mostPlayed,
    games: milestone?.games ?? games,
    isRanking: true,
  };
}

export function PlayedGamesScreen({ route: { params } }: RouteProps<'PlayedGames'>): ReactNode {
  const view = useLibraryView();
  const scope = useStatsScope(params);
  const { title, explanation, games, isRanking } = useMemo(
    () => selectGameList(view, scope, params.list),
    [view, scope, params.list],
  );
  const fullCount = isRanking ? games[0]?.plays.count : undefined;

  return (
    <FigureListScreen
      title={title}
      headline={formatCount(games.length, 'game')}
      scopeText={describeScope(view, scope)}
      explanation={explanation}
      items={games}
      renderItem={(gameCount) => <GameCountRow gameCount={gameCount} fullCount={fullCount} />}
    />
  );
}
