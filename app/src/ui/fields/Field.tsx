import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '../Text';
import { spacing } from '../theme';
import { useAnnouncement } from '../useAnnouncement';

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
  return (
    <View style={styles.pair}>
      <View style={styles.pairItem}>{children[0]}</View>
      <View style={styles.pairItem}>{children[1]}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
  pair: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  pairItem: { flexGrow: 1, flexBasis: 152 },
});
