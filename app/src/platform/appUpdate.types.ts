/** A downloaded release that is waiting to replace the running one. */
export interface AppUpdate {
  /** Restarts the app on the new release. */
  install: () => void;
}

/** Returns a promise that resolves when an update is ready, or undefined if none can arrive. */
export type WatchForAppUpdate = () => Promise<AppUpdate> | undefined;
