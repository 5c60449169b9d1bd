import { configure, screen, userEvent, waitFor } from '@testing-library/react-native';
import { openLibrary } from '@tracker/core/library';
import { Directory, Paths } from 'expo-file-system';
import { launchImageLibraryAsync, requestMediaLibraryPermissionsAsync } from 'expo-image-picker';
import { Platform } from 'react-native';

import { coverStore } from '../src/platform/coverStore';
import { createDeviceServices } from '../src/platform/deviceServices';
import { pickCoverPhoto } from '../src/platform/pickCoverPhoto';
import { launchApp, seedPhone } from './support/launchApp';
import { azul } from './support/records';

jest.mock('expo-image-picker');
jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: {
    manipulate: () => ({
      crop: jest.fn().mockReturnThis(),
      resize: jest.fn().mockReturnThis(),
      renderAsync: async () => ({ saveAsync: async () => ({ base64: 'anBlZw==' }) }),
    }),
  },
}));

// Each save is followed by a screen change, which can outlast the default of one second.
configure({ asyncUtilTimeout: 30_000 });

const requestPermission = requestMediaLibraryPermissionsAsync as jest.Mock;

beforeEach(() => {
  const assets = [{ uri: 'file:///cache/photo.heic', width: 4032, height: 3024 }];
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: false, assets });
  requestPermission.mockResolvedValue({ granted: true });
});

async function pressButton(name: string) {
  await userEvent.press(await screen.findByRole('button', { name }));
}

async function openGameDetail() {
  await seedPhone({ games: [azul] });
  await launchApp(`collection/game/${azul.id}`);
}

async function editCover(buttonName: 'Choose photo' | 'Change photo') {
  await pressButton('Edit');
  await pressButton(buttonName);
  await pressButton('Save');
  await screen.findByRole('heading', { name: azul.name });
}

async function readStoredState() {
  return (await openLibrary(createDeviceServices())).getState();
}

function listCoverFileNames() {
  return new Directory(Paths.document, 'covers').list().map(({ name }) => name);
}

test('a cover is stored in the document directory, under a relative name', async () => {
  await openGameDetail();
  await editCover('Choose photo');
  expect(listCoverFileNames()).toEqual([(await readStoredState()).covers.get(azul.id)]);
});

test('choosing a cover leaves the game record unchanged', async () => {
  await openGameDetail();
  await editCover('Choose photo');
  expect((await readStoredState()).games.get(azul.id)).toEqual(azul);
});

test('replacing a cover deletes the previous file', async () => {
  await openGameDetail();
  await editCover('Choose photo');
  const [previousName] = listCoverFileNames();
  await editCover('Change photo');

  await waitFor(() => expect(listCoverFileNames()).not.toContain(previousName));
  expect(listCoverFileNames()).toHaveLength(1);
});

test('a file left by a failed save is deleted at the next launch', async () => {
  coverStore.savePhoto('anBlZw==');
  await openGameDetail();
  await waitFor(() => expect(listCoverFileNames()).toEqual([]));
});

if (Platform.OS === 'ios') {
  test('denied photo access is explained and the game saves without a cover', async () => {
    await seedPhone({});
    await launchApp('collection/add-game');
    await userEvent.paste(await screen.findByLabelText('Name'), 'River Trade');
    requestPermission.mockResolvedValue({ granted: false });

    await pressButton('Choose photo');
    expect(await screen.findByText(/allow Photos for this app/)).toBeVisible();

    await pressButton('Save');
    expect(await screen.findByRole('heading', { name: 'River Trade' })).toBeVisible();
    expect((await readStoredState()).covers.size).toBe(0);
  });
} else {
  test('the photo picker opens without a permission request', async () => {
    expect(await pickCoverPhoto()).toMatchObject({ kind: 'picked' });
    expect(requestPermission).not.toHaveBeenCalled();
  });
}
