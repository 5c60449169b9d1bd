import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { IconButton as PaperIconButton } from 'react-native-paper';

import type { IconName } from '../icons';
import { type ColorName, MIN_TOUCH_SIZE, useAppTheme } from '../theme';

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
  return (
    <PaperIconButton
      icon={icon}
      size={size}
      iconColor={colors[color]}
      accessibilityLabel={label}
      disabled={isDisabled}
      onPress={() => void onPress()}
      style={styles.button}
      contentStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    borderRadius: MIN_TOUCH_SIZE / 2,
    margin: 0,
  },
  // The focus ring follows this radius; the button would clip a square one.
  content: { borderRadius: MIN_TOUCH_SIZE / 2 },
});
