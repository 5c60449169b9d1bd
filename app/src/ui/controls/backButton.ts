import { BackHandler } from 'react-native';

import type { InterceptBackButton } from './backButton.types';

export const interceptBackButton: InterceptBackButton = (onPress) => {
  const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
    onPress();
    return true;
  });
  return () => subscription.remove();
};
