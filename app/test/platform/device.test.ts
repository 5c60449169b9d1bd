import { Image } from 'expo-image';

import { watchForAppUpdate } from '../../src/platform/appUpdate';
import { coveredScreen } from '../../src/platform/coveredScreen';
import { DEFAULT_API_URL } from '../../src/platform/defaultApiUrl';
import { acquireLibraryLock } from '../../src/platform/libraryLock';
import { clearRemoteCoverCache } from '../../src/platform/remoteCoverCache';

jest.mock('expo-image', () => ({ Image: { clearDiskCache: jest.fn() } }));

test('a phone always gets the library lock', async () => {
  expect(await acquireLibraryLock({ shouldSteal: false, onStolen: jest.fn() })).toBe(true);
});

test('a phone does not watch for updates', () => {
  expect(watchForAppUpdate()).toBeUndefined();
});

test('a phone has no default server', () => {
  expect(DEFAULT_API_URL).toBeUndefined();
});

test('a phone pushes a screen as a card, which iOS can swipe back', () => {
  expect(coveredScreen).toEqual({ presentation: 'card' });
});

test('clearRemoteCoverCache empties the image cache on disk', async () => {
  await clearRemoteCoverCache();
  expect(Image.clearDiskCache).toHaveBeenCalledTimes(1);
});
