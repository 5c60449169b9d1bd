import type { LinkingOptions } from '@react-navigation/native';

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

export const linking: LinkingOptions<TabParams> = {
  prefixes: ['boardgametracker://'],
  config: {
    screens: Object.fromEntries(TABS.map((tab) => [`${tab.name}Tab`, createTabConfig(tab)])),
  },
};
