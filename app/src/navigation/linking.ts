import { getStateFromPath, type LinkingOptions } from '@react-navigation/native';

import type { ScreenName, TabParams } from './params';
import { getScreenDefinition, listStackScreenNames, type TabDefinition, TABS } from './tabs';

function createScreenConfig(name: ScreenName): object {
  const { path, codecs = {} } = getScreenDefinition(name);
  const entries = Object.entries(codecs);
  return {
    path,
    parse: Object.fromEntries(entries.map(([param, codec]) => [param, codec.parse])),
    stringify: Object.fromEntries(entries.map(([param, codec]) => [param, codec.stringify])),
  };
}

function createTabConfig(tab: TabDefinition): object {
  const screens = listStackScreenNames(tab).map(
    (name) => [name, createScreenConfig(name)] as const,
  );
  return {
    path: tab.name.toLowerCase(),
    // Puts the tab's root under a deep-linked screen, so that Back has somewhere to go.
    initialRouteName: tab.name,
    screens: Object.fromEntries(screens),
  };
}

/** Keeps one non-empty value for each query parameter. Any other form would bypass its codec. */
function normalizeQuery(path: string): string {
  return path.replace(/\?(.*)/, (_match, query: string) => {
    const pairs = query.split('&').filter((pair) => /=./.test(pair));
    const pairsByName = new Map(pairs.map((pair) => [pair.split('=')[0], pair]));
    return `?${[...pairsByName.values()].join('&')}`;
  });
}

export const linking: LinkingOptions<TabParams> = {
  prefixes: ['boardgametracker://'],
  getStateFromPath: (path, options) => getStateFromPath(normalizeQuery(path), options),
  config: {
    screens: Object.fromEntries(TABS.map((tab) => [`${tab.name}Tab`, createTabConfig(tab)])),
  },
};
