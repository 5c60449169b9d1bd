import type { SubscribeToStaleTimeZone } from './timeZone.types';

/** A browser's `Date` follows the device's time zone. */
export const subscribeToStaleTimeZone: SubscribeToStaleTimeZone = () => () => undefined;
