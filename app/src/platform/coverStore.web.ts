import type { CoverStore } from './coverStore.types';
import { createJpegDataUri } from './jpegDataUri';

/** A key is the photo itself as a data URI, so it is stored and deleted with its library entry. */
export const coverStore: CoverStore = {
  savePhoto: createJpegDataUri,
  getPhotoUri: (key) => key,
  deletePhotosExcept: () => undefined,
};
