import Color from 'color';
import type { ReactElement, ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

const RIPPLE_OPACITY = 0.16;

interface RippleButtonProps {
  onPress: () => unknown;
  /** The color of the label or icon, which tints the ripple. */
  contentColor: string;
  isDisabled?: boolean;
  accessibilityLabel?: string;
  style: StyleProp<ViewStyle>;
  children: ReactElement;
}

/** The base of `Button` and `IconButton`. */
export function RippleButton({
  onPress,
  contentColor,
  isDisabled,
  accessibilityLabel,
  style,
  children,
}: RippleButtonProps): ReactNode {
  return (
    <TouchableRipple
      borderless
      role="button"
      aria-label={accessibilityLabel}
      disabled={isDisabled}
      rippleColor={Color(contentColor).alpha(RIPPLE_OPACITY).string()}
      onPress={() => void onPress()}
      style={style}
    >
      {children}
    </TouchableRipple>
  );
}
