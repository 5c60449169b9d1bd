export interface LibraryLockRequest {
  /** Takes the lock from its holder instead of failing. */
  shouldSteal: boolean;
  /** Called if another instance of the app later steals the lock. */
  onStolen: () => void;
}

/** Resolves to whether this instance of the app now holds the library, which it does until exit. */
export type AcquireLibraryLock = (request: LibraryLockRequest) => Promise<boolean>;
