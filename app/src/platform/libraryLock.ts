import type { AcquireLibraryLock } from './libraryLock.types';

/** A phone runs one instance of the app. */
export const acquireLibraryLock: AcquireLibraryLock = () => Promise.resolve(true);
