/** @jest-environment @shopify/react-native-skia/jestEnv.js */
import { screen, userEvent } from '@testing-library/react-native';
import { createHttpAuthClient, createHttpSyncTransport } from '@tracker/api';
import { createMemorySessionStore } from '@tracker/core/testing';
import { addNetworkStateListener } from 'expo-network';

import { SCREENS } from '../src/navigation/screens';
import { launchApp, seedPhone } from './support/launchApp';
import { ana, azul, januaryPlay, mosaic, records } from './support/records';

const ROUTES: [screenName: string, path: string, heading: string | RegExp][] = [
  ['Plays', 'plays', 'Plays'],
  ['FilteredPlays', 'stats/history?title=Wins&filter={}', 'Wins'],
  ['PlayDetail', `plays/play/${januaryPlay.id}`, 'Play'],
  ['SharePlay', `plays/play/${januaryPlay.id}/share`, /^Share/],
  ['LogPlay', 'plays/log-play', 'Log play'],
  ['EditPlay', `plays/play/${januaryPlay.id}/edit`, 'Edit play'],

  ['Collection', 'collection', 'Collection'],
  ['GameDetail', `collection/game/${azul.id}`, 'Azul'],
  ['AddGame', 'collection/add-game', 'Add game'],
  ['EditGame', `collection/game/${azul.id}/edit`, 'Edit game'],
  ['AddExpansion', `collection/game/${azul.id}/add-expansion`, 'Add expansion'],
  ['EditExpansion', `collection/expansion/${mosaic.id}/edit`, 'Edit expansion'],
  ['MergeGame', `collection/game/${azul.id}/merge`, /^Merge/],
  ['Suggestions', 'collection/what-to-play', /^What/],

  ['Players', 'players', 'Players'],
  ['PlayerDetail', `players/player/${ana.id}`, 'Ana'],
  ['PlayerGames', `players/player/${ana.id}/games`, 'Ana: record by game'],
  ['AddPlayer', 'players/add-player', /^Add player$/i],
  ['EditPlayer', `players/player/${ana.id}/edit`, /^Edit player$/i],
  ['MergePlayer', `players/player/${ana.id}/merge`, /^Merge/],

  ['Stats', 'stats', 'Stats'],
  ['TopWinners', 'stats/top-winners', 'Top winners'],
  ['HobbyNumbers', 'stats/hobby-numbers', /numbers/i],
  ['PlayedGames', 'stats/played-games/all', 'Most played'],
  ['OwnedGames', 'stats/owned-games/all', /owned/i],
  ['YearInReview', 'stats/year-in-review/2024', /2024|review/],

  ['Settings', 'settings', 'Settings'],
  ['SignIn', 'settings/sign-in', 'Sign in'],
  ['Import', 'settings/import', 'Import'],
  ['Duplicates', 'settings/duplicates', /duplicates/i],
  ['KeptPlays', 'settings/recently-deleted', 'Recently deleted'],
];

/** Signed out, so no request is sent. */
const account = {
  authClient: createHttpAuthClient({ baseUrl: '' }),
  transport: createHttpSyncTransport({ baseUrl: '' }),
  sessionStore: createMemorySessionStore(),
};

test('ROUTES lists every screen', () => {
  expect(ROUTES.map(([screenName]) => screenName).sort()).toEqual(Object.keys(SCREENS).sort());
});

test.each(ROUTES)('%s opens from a link', async (_, path, heading) => {
  await seedPhone(records);
  await launchApp(path, { account });
  expect(await screen.findAllByRole('heading', { name: heading })).not.toHaveLength(0);
});

test('a crash above the navigator offers an export and can be retried', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  jest.mocked(addNetworkStateListener).mockImplementationOnce(() => {
    throw new Error('Native module failure');
  });
  await seedPhone(records);
  await launchApp('plays', { account });
  expect(await screen.findByRole('button', { name: 'Export JSON' })).toBeOnTheScreen();
  consoleError.mockRestore();

  await userEvent.press(screen.getByRole('button', { name: 'Try again' }));

  expect(await screen.findByRole('heading', { name: 'Plays' })).toBeOnTheScreen();
});
