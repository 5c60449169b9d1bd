/** @jest-environment @shopify/react-native-skia/jestEnv.js */
import { screen, userEvent } from '@testing-library/react-native';
import { createHttpAuthClient, createHttpSyncTransport } from '@tracker/api';
import { createMemorySessionStore } from '@tracker/core/testing';
import { addNetworkStateListener } from 'expo-network';

import { listRoutes } from '../../e2e/support/routes';
import { SCREENS } from '../src/navigation/screens';
import { launchApp, seedPhone } from './support/launchApp';
import { ana, azul, januaryPlay, mosaic, records } from './support/records';

const ROUTES = listRoutes({
  playId: januaryPlay.id,
  gameId: azul.id,
  expansionId: mosaic.id,
  playerId: ana.id,
});

/** Signed out, so no request is sent. */
const account = {
  authClient: createHttpAuthClient({ baseUrl: '' }),
  transport: createHttpSyncTransport({ baseUrl: '' }),
  sessionStore: createMemorySessionStore(),
};

/** A string outside <Text> is an error on a phone, though a browser renders it. */
function listStringsOutsideText() {
  return screen.UNSAFE_root.findAll(
    ({ type }) => typeof type === 'string' && String(type) !== 'Text',
  ).flatMap(({ children }) => children.filter((child) => typeof child === 'string'));
}

test('ROUTES lists every screen', () => {
  expect(ROUTES.map(([screenName]) => screenName).sort()).toEqual(Object.keys(SCREENS).sort());
});

test.each(ROUTES)('%s opens from a link', async (_, path, title) => {
  await seedPhone(records);
  await launchApp(path, { account });
  expect(await screen.findAllByRole('heading', { name: title })).not.toHaveLength(0);
  expect(listStringsOutsideText()).toEqual([]);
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
