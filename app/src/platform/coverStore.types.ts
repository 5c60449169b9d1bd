/** Holds cover photos under the keys that `state.covers` refers to. */
export interface CoverStore {
  /** Returns the photo's key. Synchronous, so that it can run in the transaction that records it. */
  savePhoto: (jpegBase64: string) => string;
  getPhotoUri: (key: string) => string;
  deletePhotosExcept: (referencedKeys: Iterable<string>) => void;
}
