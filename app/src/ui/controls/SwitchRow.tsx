import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Switch } from 'react-native-paper';

import { Text } from '../Text';
import { MIN_TOUCH_SIZE, spacing } from '../theme';
import { Touchable } from './Touchable';

// Keeps the decorative switch out of the browser's tab order; React Native's types lack `inert`.
const INERT_PROPS = { inert: true };

interface SwitchRowProps {
  label: string;
  description?: string;
  value: boolean;
  onChange: (value: boolean) => unknown;
}

/** The whole row is the control, since a switch alone is smaller than a thumb. */
export function SwitchRow({ label, description, value, onChange }: SwitchRowProps): ReactNode {
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      accessibilityHint={description}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <View style={styles.text}>
        <Text variant="bodyLarge">{label}</Text>
        {description !== undefined && <Text color="onSurfaceVariant">{description}</Text>}
      </View>
      <View aria-hidden style={styles.decoration} {...INERT_PROPS}>
        <Switch value={value} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg, minHeight: MIN_TOUCH_SIZE },
  text: { flex: 1 },
  decoration: { pointerEvents: 'none' },
});
