/** Sends presses of Android's Back button to `onPress` instead of navigation, until unsubscribed. */
export type InterceptBackButton = (onPress: () => void) => () => void;
