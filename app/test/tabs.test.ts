import { act, screen, userEvent } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';

import { launchApp, seedPhone } from './support/launchApp';

const addBackListener = jest.spyOn(BackHandler, 'addEventListener');
const expectedTabRole = Platform.OS === 'ios' ? 'button' : 'tab';

beforeEach(async () => {
  await seedPhone({});
  await launchApp('players');
});

test("the selected tab has a role that the platform's screen reader knows", async () => {
  expect(await screen.findByRole(expectedTabRole, { selected: true })).toHaveAccessibleName(
    'Players',
  );
});

test('the Back button returns to the first tab, not the previous one', async () => {
  await userEvent.press(await screen.findByRole(expectedTabRole, { name: 'Collection' }));

  await act(async () =>
    addBackListener.mock.lastCall?.[1]({ type: 'hardwareBackPress', timeStamp: 0 }),
  );

  expect(screen.getByRole(expectedTabRole, { selected: true })).toHaveAccessibleName('Plays');
});
