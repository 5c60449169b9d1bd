/** @jest-environment @shopify/react-native-skia/jestEnv.js */
import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import { rawChangesSchema } from '@tracker/core/model';
import type { AccountServices } from '@tracker/core/sync';
import { createMemorySessionStore } from '@tracker/core/testing';
import { RefreshControl } from 'react-native';

import { launchApp, seedPhone } from './support/launchApp';

const SESSION = { token: 'token', userId: 'user', email: 'ana@example.com' };
const EMPTY_PAGE = {
  changes: rawChangesSchema.parse({}),
  serverTime: '1970-01-01T00:00:00.000Z',
  hasMore: false,
};

beforeEach(async () => {
  await seedPhone({});
});

test("a build with no server address says that backup isn't set up", async () => {
  await launchApp('settings', { account: null });

  expect(await screen.findByText(/Backup isn't set up/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Sign in' })).toBeNull();
});

test('pulling the history down syncs', async () => {
  const pull = jest.fn().mockResolvedValue({ ok: true, value: EMPTY_PAGE });
  const account: AccountServices = {
    authClient: {
      requestCode: async () => ({ ok: true, value: undefined }),
      verifyCode: async () => ({ ok: true, value: SESSION }),
      signOut: jest.fn(),
    },
    transport: { pull, push: jest.fn(), deleteAccount: jest.fn() },
    sessionStore: createMemorySessionStore(),
  };
  await launchApp('plays/sign-in', { account });
  await userEvent.type(await screen.findByLabelText('Email'), SESSION.email, {
    submitEditing: true,
  });
  await userEvent.type(await screen.findByLabelText('Code'), '123456', { submitEditing: true });
  await screen.findByRole('button', { name: 'Refresh' });
  pull.mockClear();

  fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');

  expect(await screen.findByText('Up to date')).toBeOnTheScreen();
  expect(pull).toHaveBeenCalledTimes(1);
});
