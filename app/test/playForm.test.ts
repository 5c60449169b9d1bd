import { act, screen, userEvent } from '@testing-library/react-native';
import { openLibrary } from '@tracker/core/library';
import { BackHandler, Platform } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';

import { createStorage } from '../src/platform/storage';
import { launchApp, seedPhone } from './support/launchApp';
import { januaryPlay, records } from './support/records';

const addBackListener = jest.spyOn(BackHandler, 'addEventListener');

async function pressButtons(...names: (string | RegExp)[]) {
  for (const name of names) await userEvent.press(await screen.findByRole('button', { name }));
}

describe('Play again', () => {
  beforeEach(async () => {
    await seedPhone(records);
    await launchApp(`plays/log-play?repeatPlayId=${januaryPlay.id}`);
  });

  test('a score typed on the keypad is offered again after the app is killed', async () => {
    await pressButtons('Next', 'Minus', '3');

    screen.unmount();
    await launchApp('plays');
    await pressButtons(/Continue draft/);

    expect(await screen.findByLabelText('Score for Ben')).toHaveDisplayValue('-3');
  });

  test('the keypad hides the system keyboard on Android only', async () => {
    await screen.findByLabelText('Score keypad');

    const expectedArguments = Platform.OS === 'android' ? [{ keepFocus: true }] : undefined;
    expect(jest.mocked(KeyboardController.dismiss).mock.lastCall).toEqual(expectedArguments);
  });

  test('the Back button closes the keypad and keeps the form', async () => {
    await screen.findByLabelText('Score keypad');

    // The system calls the newest listener first.
    await act(async () =>
      addBackListener.mock.lastCall?.[1]({ type: 'hardwareBackPress', timeStamp: 0 }),
    );

    expect(screen.queryByLabelText('Score keypad')).not.toBeOnTheScreen();
    expect(screen.getByLabelText('Score for Ana')).toBeOnTheScreen();
  });
});

describe('on a fresh install', () => {
  async function createInPicker(searchLabel: string, name: string) {
    await userEvent.paste(await screen.findByLabelText(searchLabel), name);
    await pressButtons(new RegExp(`Add “${name}”`));
  }

  async function readStoredView() {
    const library = await openLibrary({ storage: createStorage(), clock: Date });
    return library.getView();
  }

  beforeEach(async () => {
    await seedPhone({});
    await launchApp('plays/log-play');
  });

  test('the first player created in the picker is Me', async () => {
    await pressButtons('Add players');
    await createInPicker('Search or add a player', 'Ana');
    await createInPicker('Search or add a player', 'Ben');

    expect((await readStoredView()).me?.name).toBe('Ana');
  });

  test('a game created in the picker keeps the chosen scoring mode as its default', async () => {
    await pressButtons(/^Game:/);
    await createInPicker('Search or add a game', 'Outbreak');
    await userEvent.press(await screen.findByRole('radio', { name: 'Cooperative' }));

    expect([...(await readStoredView()).games.values()]).toMatchObject([{ scoringMode: 'coop' }]);
  });
});
