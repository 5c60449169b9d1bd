/** @jest-environment @shopify/react-native-skia/jestEnv.js */
import { Path } from '@shopify/react-native-skia';
import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';
import { deletePlay, openLibrary } from '@tracker/core/library';
import { createTestClock } from '@tracker/core/testing';
import { reloadAppAsync } from 'expo';
import { getCalendars } from 'expo-localization';
import * as SplashScreen from 'expo-splash-screen';
import { AppState } from 'react-native';
import { LineGraph } from 'react-native-graph';

import { createDeviceServices } from '../src/platform/deviceServices';
import { createStorage } from '../src/platform/storage';
import { launchApp, seedPhone } from './support/launchApp';
import { ana, januaryPlay, records } from './support/records';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), reloadAppAsync: jest.fn() }));
jest.mock('expo-localization', () => {
  const localization = jest.requireActual('expo-localization');
  return { ...localization, getCalendars: jest.fn(localization.getCalendars) };
});
jest.mock('expo-splash-screen');

let disk: Awaited<ReturnType<typeof seedPhone>>;

beforeEach(async () => {
  disk = await seedPhone(records);
});

async function pressButton(name: string) {
  await userEvent.press(await screen.findByRole('button', { name }));
}

/** The library as the next launch would read it from MMKV. */
function openStoredLibrary() {
  return openLibrary(createDeviceServices());
}

describe('logging a play', () => {
  beforeEach(async () => {
    await launchApp('plays');
    await pressButton('Play again');
    await userEvent.paste(await screen.findByLabelText('Score for Ana'), '42');
  });

  test('stores it in MMKV', async () => {
    await pressButton('Save');
    await screen.findByRole('heading', { name: 'Play' });

    const { plays } = (await openStoredLibrary()).getView();
    expect(plays).toHaveLength(records.plays.length + 1);
    expect(plays[0]?.participants[0]).toMatchObject({
      playerId: ana.id,
      score: '42',
      isWinner: true,
    });
  });

  test('on a full disk says so and keeps the form', async () => {
    disk.remainingWriteCount = 0;
    await pressButton('Save');

    expect(await screen.findByText(/^Couldn't save/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Score for Ana')).toHaveDisplayValue('42');
    expect((await openStoredLibrary()).getView().plays).toHaveLength(records.plays.length);
  });
});

test('the graph draws a Skia path once it has a size', async () => {
  await launchApp('stats');
  const layoutEvent = { nativeEvent: { layout: { x: 0, y: 0, width: 300, height: 160 } } };
  fireEvent(await screen.findByRole('img', { name: /^Graph of/ }), 'layout', layoutEvent);
  const measuredView = screen
    .UNSAFE_getByType(LineGraph.type)
    .findAll(({ props }) => props.onLayout)
    .at(-1);
  fireEvent(measuredView, 'layout', layoutEvent);

  expect(screen.UNSAFE_getByType(Path).props.path.countPoints()).toBeGreaterThan(2);
});

describe('on returning to the foreground', () => {
  const [launchCalendar] = getCalendars();

  async function resumeInTimeZone(timeZone: string | null) {
    await launchApp('settings');
    jest.mocked(getCalendars).mockReturnValueOnce([{ ...launchCalendar, timeZone }]);
    await act(async () => {
      for (const [, listener] of jest.mocked(AppState.addEventListener).mock.calls)
        listener('active');
    });
  }

  test('a changed time zone is adopted by the offered restart', async () => {
    await resumeInTimeZone('Pacific/Auckland');
    await pressButton('Restart');
    expect(reloadAppAsync).toHaveBeenCalledTimes(1);
  });

  test('an unchanged time zone offers no restart', async () => {
    await resumeInTimeZone(launchCalendar.timeZone);
    expect(screen.queryByRole('button', { name: 'Restart' })).not.toBeOnTheScreen();
  });
});

describe('at launch', () => {
  test('the splash screen stays until the library has loaded', async () => {
    const storage = createStorage();
    let finishReading = () => {};
    const readAll = () =>
      new Promise<Map<string, string>>((resolve) => {
        finishReading = () => resolve(storage.readAll());
      });
    await launchApp('plays', { storage: { ...storage, readAll } });
    expect(SplashScreen.preventAutoHideAsync).toHaveBeenCalled();
    expect(SplashScreen.hide).not.toHaveBeenCalled();

    finishReading();

    await screen.findByRole('heading', { name: 'Plays' });
    expect(SplashScreen.hide).toHaveBeenCalled();
  });

  test('data from a newer version replaces the splash screen with a message', async () => {
    disk.mmkv.set('version', '2');
    await launchApp('plays');
    expect(await screen.findByRole('heading', { name: 'Update the app' })).toBeOnTheScreen();
    expect(SplashScreen.hide).toHaveBeenCalled();
  });

  test('a lost MMKV file is reported before the app opens empty', async () => {
    disk.mmkv.clearAll();
    await launchApp('plays');
    await screen.findByRole('heading', { name: 'Some saved data is missing' });

    await pressButton('Continue');

    expect(await screen.findByText('No plays yet')).toBeOnTheScreen();
  });

  test('a corrupt record is reported even on a full disk', async () => {
    disk.mmkv.set(`plays/${januaryPlay.id}`, '{');
    disk.remainingWriteCount = 0;
    await launchApp('plays');
    expect(await screen.findByText(/^1 damaged record/)).toBeOnTheScreen();
  });

  test.each([
    { launchedAt: '2024-06-30T00:00:00Z', keptPlayCount: 1 },
    { launchedAt: '2024-07-02T00:00:00Z', keptPlayCount: 0 },
  ])(
    'on $launchedAt, $keptPlayCount play deleted on 1 June is still stored',
    async ({ launchedAt, keptPlayCount }) => {
      const clock = createTestClock('2024-06-01T00:00:00Z');
      const library = await openLibrary({ storage: createStorage(), clock });
      await library.transact((transaction) => deletePlay(transaction, januaryPlay.id));

      await launchApp('plays', { clock: createTestClock(launchedAt) });

      await screen.findByRole('heading', { name: 'Plays' });
      expect((await openStoredLibrary()).getState().keptPlays.size).toBe(keptPlayCount);
    },
  );
});
