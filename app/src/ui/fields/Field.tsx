import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Text } from '../Text';
import { spacing } from '../theme';
import { useAnnouncement } from '../useAnnouncement';

/** Fits a date at the default text size. */
const MIN_PAIRED_FIELD_WIDTH = 152;

interface FieldProps {
  label: string;
  error?: string;
  children: ReactNode;
}

/** A visible label above a control, and its error below. */
export function Field({ label, error, children }: FieldProps): ReactNode {
  return (
    <View style={styles.field}>
      <Text aria-hidden variant="labelLarge" color="onSurfaceVariant">
        {label}
      </Text>
      {children}
      <FieldError message={error} />
    </View>
  );
}

export function FieldError({ message }: { message: string | undefined }): ReactNode {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <Text role="alert" color="error">
      {message}
    </Text>
  );
}

/** Places two fields side by side, and stacks them where they would be too narrow. */
export function FieldPair({ children }: { children: [ReactNode, ReactNode] }): ReactNode {
  const { fontScale } = useWindowDimensions();
  const itemStyle = [styles.pairItem, { flexBasis: MIN_PAIRED_FIELD_WIDTH * fontScale }];
  return (
    <View style={styles.pair}>
      <View style={itemStyle}>{children[0]}</View>
      <View style={itemStyle}>{children[1]}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
  pair: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  pairItem: { flexGrow: 1, flexShrink: 1 },
});
