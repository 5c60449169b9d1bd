import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from '../Icon';
import type { IconName } from '../icons';
import { type ColorName, MIN_TOUCH_SIZE, useAppTheme } from '../theme';
import { RippleButton } from './RippleButton';

export interface IconButtonProps {
  icon: IconName;
  /** The accessible name. */
  label: string;
  onPress: () => unknown;
  color?: ColorName;
  size?: number;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  color = 'onSurfaceVariant',
  size = 22,
  isDisabled,
}: IconButtonProps): ReactNode {
  const { colors } = useAppTheme();
  const iconColor = colors[isDisabled ? 'onSurfaceDisabled' : color];
  return (
    <RippleButton
      accessibilityLabel={label}
      isDisabled={isDisabled}
      contentColor={iconColor}
      onPress={onPress}
      style={styles.button}
    >
      <Icon name={icon} size={size} color={iconColor} />
    </RippleButton>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    borderRadius: MIN_TOUCH_SIZE / 2,
  },
});
