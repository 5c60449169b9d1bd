import type { LibraryView } from '@tracker/core/library';
import { listCollection, listRoster } from '@tracker/core/stats';

import type { IconName } from '../ui/icons';
import type { RootScreenName, ScreenName } from './params';
import type { ScreenDefinition } from './screenDefinition';
import { SCREENS } from './screens';

/** The screen that stands beside a tab's list until a row is selected. */
export interface DefaultDetail {
  name: ScreenName;
  /** Runs after every change to the library, so it must be cheap. */
  hasRecords: (view: LibraryView) => boolean;
  /** The route parameters of the list's first row. */
  getParams: (view: LibraryView) => Record<string, string | undefined>;
}

export interface TabDefinition {
  name: RootScreenName;
  icon: IconName;
  /** Given for a tab whose root is a list. */
  defaultDetail?: DefaultDetail;
}

export const TABS: readonly TabDefinition[] = [
  {
    name: 'Plays',
    icon: 'dices',
    defaultDetail: {
      name: 'PlayDetail',
      hasRecords: (view) => view.plays.length > 0,
      getParams: (view) => ({ playId: view.plays[0]?.id }),
    },
  },
  {
    name: 'Collection',
    icon: 'library-big',
    defaultDetail: {
      name: 'GameDetail',
      hasRecords: (view) => view.games.size > 0,
      getParams: (view) => ({ gameId: listCollection(view, 'name')[0]?.game.id }),
    },
  },
  {
    name: 'Players',
    icon: 'users',
    defaultDetail: {
      name: 'PlayerDetail',
      hasRecords: (view) => view.players.size > 0,
      getParams: (view) => ({ playerId: listRoster(view)[0]?.player.id }),
    },
  },
  { name: 'Stats', icon: 'chart-line' },
  { name: 'Settings', icon: 'settings' },
];

export function getScreenDefinition(name: ScreenName): ScreenDefinition<ScreenName> {
  return (SCREENS as Record<string, unknown>)[name] as ScreenDefinition<ScreenName>;
}

/** The tab's own root, then every screen that is not a root. */
export function listStackScreenNames(tab: TabDefinition): ScreenName[] {
  const names = Object.keys(SCREENS) as ScreenName[];
  return [tab.name, ...names.filter((name) => TABS.every((other) => other.name !== name))];
}
