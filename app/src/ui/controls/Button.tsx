import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { Icon } from '../Icon';
import type { IconName } from '../icons';
import { Row } from '../layout/Row';
import { Text } from '../Text';
import { type ColorName, MIN_TOUCH_SIZE, radius, spacing, useAppTheme } from '../theme';
import { RippleButton } from './RippleButton';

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

/** Built on Paper's ripple, because Paper's own button truncates a label instead of wrapping it. */
export function Button(props: ButtonProps): ReactNode {
  const { label, onPress, mode = 'text', icon, isDisabled, accessibilityLabel, style } = props;
  const { colors } = useAppTheme();
  const { text, background } = getButtonColors(props);
  const labelText = (
    <Text variant="labelLarge" color={text} selectable={false} style={styles.label}>
      {label}
    </Text>
  );
  return (
    <RippleButton
      accessibilityLabel={accessibilityLabel}
      isDisabled={isDisabled}
      contentColor={colors[text]}
      onPress={onPress}
      style={[
        styles.button,
        mode === 'text' && styles.textButton,
        mode === 'outlined' && [styles.outlinedButton, { borderColor: colors.outline }],
        background && { backgroundColor: colors[background] },
        style,
      ]}
    >
      {icon ? (
        <Row style={styles.content}>
          <Icon name={icon} size={18} color={colors[text]} />
          {labelText}
        </Row>
      ) : (
        labelText
      )}
    </RippleButton>
  );
}

function getButtonColors({ mode, isDestructive, isDisabled }: ButtonProps): {
  text: ColorName;
  background?: ColorName;
} {
  const isFilled = mode === 'contained' || mode === 'contained-tonal';
  if (isDisabled) {
    return { text: 'onSurfaceDisabled', background: isFilled ? 'surfaceDisabled' : undefined };
  }
  if (!isFilled) return { text: isDestructive ? 'error' : 'primary' };
  if (isDestructive) return { text: 'onError', background: 'error' };
  return mode === 'contained'
    ? { text: 'onPrimary', background: 'primary' }
    : { text: 'onSecondaryContainer', background: 'secondaryContainer' };
}

const styles = StyleSheet.create({
  button: {
    justifyContent: 'center',
    minHeight: MIN_TOUCH_SIZE,
    minWidth: 64,
    maxWidth: '100%',
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.sm,
    borderRadius: radius.control,
  },
  textButton: { paddingHorizontal: spacing.md },
  outlinedButton: { borderWidth: 1 },
  content: { justifyContent: 'center' },
  label: { flexShrink: 1, textAlign: 'center' },
});
