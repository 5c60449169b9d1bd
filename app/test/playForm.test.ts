import { act, screen, userEvent } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import { launchApp, seedPhone } from './support/launchApp';
import { januaryPlay, records } from './support/records';

const addBackListener = jest.spyOn(BackHandler, 'addEventListener');

async function pressButtons(...names: (string | RegExp)[]) {
  for (const name of names) await userEvent.press(await screen.findByRole('button', { name }));
}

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

test('the Back button closes the keypad and keeps the form', async () => {
  await screen.findByLabelText('Score keypad');

  // The system calls the newest listener first.
  await act(async () =>
    addBackListener.mock.lastCall?.[1]({ type: 'hardwareBackPress', timeStamp: 0 }),
  );

  expect(screen.queryByLabelText('Score keypad')).not.toBeOnTheScreen();
  expect(screen.getByLabelText('Score for Ana')).toBeOnTheScreen();
});
