import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';

import type { CoverStore } from './coverStore.types';

const DIRECTORY_NAME = 'covers';

/** A key is a file name and not a URI, because iOS moves the document directory on an app update. */
export const coverStore: CoverStore = {
  savePhoto(jpegBase64) {
    const key = `${randomUUID()}.jpg`;
    const file = new File(Paths.document, DIRECTORY_NAME, key);
    file.create({ intermediates: true });
    file.write(jpegBase64, { encoding: 'base64' });
    return key;
  },

  getPhotoUri: (key) => new File(Paths.document, DIRECTORY_NAME, key).uri,

  deletePhotosExcept(referencedKeys) {
    const directory = new Directory(Paths.document, DIRECTORY_NAME);
    if (!directory.exists) return;
    const referencedNames = new Set(referencedKeys);
    for (const file of directory.list()) {
      if (!referencedNames.has(file.name)) file.delete();
    }
  },
};
