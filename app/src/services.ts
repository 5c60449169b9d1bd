import type { Clock, KeyValueStorage } from '@tracker/core/library';

/** What the device provides, the same under every entry point. */
export interface DeviceServices {
  storage: KeyValueStorage;
  clock: Clock;
  /** Returns a random UUID. */
  createId: () => string;
}

/** Everything that an entry point hands to `createApp`. */
export type AppServices = DeviceServices;
