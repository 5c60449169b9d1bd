import type { LibraryView } from '@tracker/core/library';
import {
  DEFINITIONS,
  type GameSummary,
  listCollection,
  listLongestUnplayed,
  listNeverPlayed,
} from '@tracker/core/stats';
import { type ReactNode, useMemo } from 'react';

import type { RouteProps } from '../../../navigation/screenDefinition';
import { useLibraryView } from '../../../state/library';
import { formatCount } from '../../../ui/format';
import { FigureListScreen } from './FigureListScreen';
import { OwnedGameRow } from './gameRows';

interface OwnedList {
  title: string;
  explanation: string;
  items: GameSummary[];
}

/** An unknown `list`, from a hand-edited URL, reads as every owned game. */
function selectOwnedList(view: LibraryView, list: string): OwnedList {
  const explanation = DEFINITIONS.collection;
  switch (list) {
    case 'longest-unplayed':
      return {
        title: 'Longest unplayed',
        explanation: DEFINITIONS.longestUnplayed,
        items: listLongestUnplayed(view),
      };
    case 'never-played':
      return { title: 'Never played', explanation, items: listNeverPlayed(view) };
    default:
      return { title: 'Owned', explanation, items: listCollection(view, 'name', 'owned') };
  }
}

export function OwnedGamesScreen({ route: { params } }: RouteProps<'OwnedGames'>): ReactNode {
  const view = useLibraryView();
  const list = useMemo(() => selectOwnedList(view, params.list), [view, params.list]);
  return (
    <FigureListScreen
      {...list}
      headline={formatCount(list.items.length, 'game')}
      scopeText="In your collection today"
      renderItem={(summary) => <OwnedGameRow summary={summary} />}
    />
  );
}
