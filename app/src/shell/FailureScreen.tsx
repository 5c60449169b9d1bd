import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '../ui/layout/EmptyState';
import { Screen } from '../ui/layout/Screen';
import { Text } from '../ui/Text';

interface FailureScreenProps {
  title: string;
  message: string;
  /** Shown in small print, for a bug report. */
  error?: unknown;
  /** Buttons that offer the next step. */
  children?: ReactNode;
}

export function FailureScreen({ title, message, error, children }: FailureScreenProps): ReactNode {
  return (
    <Screen title="Board Game Tracker">
      <View role="alert" style={styles.content}>
        <EmptyState title={title} message={message}>
          {children}
        </EmptyState>
      </View>
      {error instanceof Error && (
        <Text
          selectable
          numberOfLines={2}
          variant="bodySmall"
          color="onSurfaceVariant"
          style={styles.details}
        >
          {String(error)}
        </Text>
      )}
    </Screen>
  );
}

/** The landmark of a screen that is shown without the navigator. */
export function MainLandmark({ children }: { children: ReactNode }): ReactNode {
  return (
    <View role="main" style={styles.fill}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { flexGrow: 1 },
  details: { textAlign: 'center' },
});
