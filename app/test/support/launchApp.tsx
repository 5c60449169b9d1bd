import { act, render } from '@testing-library/react-native';
import { openTestLibrary, type TestRecords } from '@tracker/core/testing';
import { Dimensions, Linking } from 'react-native';

import { createDeviceServices } from '../../src/platform/deviceServices';
import { createStorage } from '../../src/platform/storage';
import type { AppServices } from '../../src/services';
import { createApp } from '../../src/shell/createApp';
import { installMmkvDisk } from './mmkvDisk';

const PHONE_SIZE = { width: 390, height: 844, scale: 3, fontScale: 1 };

/** Gives the phone an MMKV file that holds `records`. */
export async function seedPhone(records: TestRecords) {
  const disk = installMmkvDisk();
  const { storage } = await openTestLibrary(records);
  await createStorage().write(storage.values);
  return disk;
}

/** Starts the app on the phone's real services, as a tap on a link to `path` would. */
export async function launchApp(path: string, services: Partial<AppServices> = {}) {
  // `findBy` queries then advance time themselves, so a busy machine cannot time them out.
  jest.useFakeTimers();
  Dimensions.set({ window: PHONE_SIZE, screen: PHONE_SIZE });
  jest.mocked(Linking.getInitialURL).mockResolvedValue(`boardgametracker://${path}`);
  const App = createApp({ ...createDeviceServices(), account: null, ...services });
  render(<App />);
  await act(async () => {});
}
