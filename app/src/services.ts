import type { Clock, KeyValueStorage } from '@tracker/core/library';
import type { AccountServices } from '@tracker/core/sync';

import type { AppUpdate } from './platform/appUpdate.types';

/** What the device provides, the same under every entry point. */
export interface DeviceServices {
  storage: KeyValueStorage;
  clock: Clock;
  /** Returns a random UUID. */
  createId: () => string;
}

/** Everything that an entry point hands to `createApp`. */
export interface AppServices extends DeviceServices {
  /** Null in a build that has no server address. */
  account: AccountServices | null;
  /** Resolves once a newer release has been downloaded. */
  appUpdate?: Promise<AppUpdate>;
}
