import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Touchable } from '../controls/Touchable';
import { Text } from '../Text';
import { MIN_TOUCH_SIZE, radius, useAppTheme } from '../theme';

interface CellButtonProps {
  label: string;
  accessibilityLabel?: string;
  /** A radio button is checked while it is highlighted. */
  role: 'button' | 'radio';
  isHighlighted: boolean;
  isOutlined?: boolean;
  onPress: () => void;
}

/** A day, hour or minute in a grid. */
export function CellButton({
  label,
  accessibilityLabel = label,
  role,
  isHighlighted,
  isOutlined = false,
  onPress,
}: CellButtonProps): ReactNode {
  const { colors } = useAppTheme();
  return (
    <Touchable
      role={role}
      aria-label={accessibilityLabel}
      aria-checked={role === 'radio' ? isHighlighted : undefined}
      onPress={onPress}
      style={[
        styles.cell,
        { borderColor: isOutlined ? colors.primary : 'transparent' },
        isHighlighted && { backgroundColor: colors.primary, borderColor: colors.surface },
      ]}
    >
      <Text
        variant="labelLarge"
        color={isHighlighted ? 'onPrimary' : 'onSurface'}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  cell: {
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: radius.control,
  },
  label: { textAlign: 'center' },
});
