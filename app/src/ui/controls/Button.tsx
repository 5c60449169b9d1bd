import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { Button as PaperButton } from 'react-native-paper';

import type { IconName } from '../icons';
import { MIN_TOUCH_SIZE, radius, useAppTheme } from '../theme';

interface ButtonProps {
  label: string;
  onPress: () => unknown;
  mode?: 'contained' | 'contained-tonal' | 'outlined' | 'text';
  icon?: IconName;
  isDestructive?: boolean;
  isDisabled?: boolean;
  /** Replaces `label` for screen readers; it should start with `label`. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  mode = 'text',
  isDestructive = false,
  isDisabled = false,
  style,
  ...props
}: ButtonProps): ReactNode {
  const { colors } = useAppTheme();
  const destructiveTheme = { colors: { primary: colors.error, onPrimary: colors.onError } };
  return (
    <PaperButton
      mode={mode}
      onPress={() => void onPress()}
      disabled={isDisabled}
      theme={isDestructive ? destructiveTheme : undefined}
      style={[styles.button, style]}
      contentStyle={styles.content}
      {...props}
    >
      {label}
    </PaperButton>
  );
}

const styles = StyleSheet.create({
  button: { borderRadius: radius.control, maxWidth: '100%' },
  content: { minHeight: MIN_TOUCH_SIZE },
});
