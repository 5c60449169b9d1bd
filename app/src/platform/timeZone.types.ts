/**
 * Calls `listener` when `Date` is found to use a time zone that the device has left, with a
 * function that restarts the app. Returns a function that unsubscribes.
 */
export type SubscribeToStaleTimeZone = (
  listener: (restartApp: () => Promise<void>) => void,
) => () => void;
