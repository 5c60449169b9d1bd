import type { ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

import { PRESSED_OPACITY } from '../theme';
import { getSpaceKeyProps } from './spaceKey';

interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress: () => unknown;
  style?: StyleProp<ViewStyle>;
}

/** The base of every custom control: a button, unless given another role, that dims when pressed. */
export function Touchable({
  onPress,
  role = 'button',
  style,
  ...props
}: TouchableProps): ReactNode {
  return (
    <Pressable
      role={role}
      onPress={() => void onPress()}
      style={({ pressed }) => [style, pressed && { opacity: PRESSED_OPACITY }]}
      {...getSpaceKeyProps(role, onPress)}
      {...props}
    />
  );
}
