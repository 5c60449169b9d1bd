import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from '../Icon';
import { Text } from '../Text';
import { MIN_TOUCH_SIZE, spacing, useAppTheme } from '../theme';
import { Touchable } from './Touchable';

interface DisclosureProps {
  label: string;
  isExpanded: boolean;
  onChange: (isExpanded: boolean) => void;
  children: ReactNode;
}

/** Folds `children` under one control. */
export function Disclosure({ label, isExpanded, onChange, children }: DisclosureProps): ReactNode {
  const { colors } = useAppTheme();
  return (
    <>
      <Touchable
        aria-expanded={isExpanded}
        onPress={() => onChange(!isExpanded)}
        style={styles.toggle}
      >
        <Text variant="labelLarge" color="primary" style={styles.label}>
          {label}
        </Text>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color={colors.primary} />
      </Touchable>
      {isExpanded && children}
    </>
  );
}

const styles = StyleSheet.create({
  toggle: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: MIN_TOUCH_SIZE,
  },
  label: { flexShrink: 1 },
});
