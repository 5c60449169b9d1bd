import type { KeyboardEvent } from 'react';

import type { GetSpaceKeyProps } from './spaceKey.types';

/** react-native-web handles the space bar for buttons only, not checkboxes, radios or switches. */
export const getSpaceKeyProps: GetSpaceKeyProps = (role, onPress) => ({
  onKeyDown(event: KeyboardEvent): void {
    if (role === 'button' || event.key !== ' ') return;
    event.preventDefault();
    onPress();
  },
});
