import type { IconName } from '../ui/icons';
import type { RootScreenName, ScreenName } from './params';
import type { ScreenDefinition } from './screenDefinition';
import { SCREENS } from './screens';

export interface TabDefinition {
  name: RootScreenName;
  icon: IconName;
  /** Given for a tab whose root is a list: fills a wide window's empty detail pane. */
  selectionPrompt?: string;
}

export const TABS: readonly TabDefinition[] = [
  { name: 'Plays', icon: 'dices', selectionPrompt: 'A play’s result opens here' },
  { name: 'Collection', icon: 'library-big', selectionPrompt: 'A game’s details open here' },
  { name: 'Players', icon: 'users', selectionPrompt: 'A player’s record opens here' },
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
