import { ImageManipulator } from 'expo-image-manipulator';
import { launchImageLibraryAsync, requestMediaLibraryPermissionsAsync } from 'expo-image-picker';

import { pickCoverPhoto } from '../../src/platform/pickCoverPhoto';

jest.mock('expo-image-picker');
jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: { manipulate: jest.fn() },
}));

const context = {
  crop: jest.fn().mockReturnThis(),
  resize: jest.fn().mockReturnThis(),
  renderAsync: jest.fn(async () => ({ saveAsync: async () => ({ base64: 'anBlZw==' }) })),
};

function pickPhotoOfSize(width: number, height: number) {
  const assets = [{ uri: 'file:///cache/photo.heic', width, height }];
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: false, assets });
  return pickCoverPhoto();
}

beforeEach(() => {
  (ImageManipulator.manipulate as jest.Mock).mockReturnValue(context);
  (requestMediaLibraryPermissionsAsync as jest.Mock).mockResolvedValue({ granted: true });
});

test('a wide photo is cropped to its central square', async () => {
  await pickPhotoOfSize(4000, 3000);
  expect(context.crop).toHaveBeenCalledWith({
    originX: 500,
    originY: 0,
    width: 3000,
    height: 3000,
  });
});

test.each([
  [3000, 512],
  [200, 200],
])('a photo of %i pixels is stored at %i', async (size, expectedSize) => {
  await pickPhotoOfSize(size, size);
  expect(context.resize).toHaveBeenCalledWith({ width: expectedSize, height: expectedSize });
});

test('a photo that cannot be decoded is reported as unreadable', async () => {
  context.renderAsync.mockRejectedValueOnce(new Error('Could not load the image'));
  expect(await pickPhotoOfSize(200, 200)).toEqual({ kind: 'unreadable' });
});

test('closing the picker is reported as canceled', async () => {
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: true, assets: null });
  expect(await pickCoverPhoto()).toEqual({ kind: 'canceled' });
});
