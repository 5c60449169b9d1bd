import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ExplanationButton } from '../overlays/ExplanationButton';
import { Text } from '../Text';
import { spacing } from '../theme';

interface SectionProps {
  title: string;
  /** Adds a button that opens this definition. */
  explanation?: string;
  /** A control at the end of the heading row. */
  action?: ReactNode;
  children: ReactNode;
}

export function Section({ title, explanation, action, children }: SectionProps): ReactNode {
  return (
    <View role="group" aria-label={title} style={styles.section}>
      <View style={styles.heading}>
        <Text variant="titleLarge" headingLevel={2} style={styles.title}>
          {title}
        </Text>
        {action}
        {explanation !== undefined && <ExplanationButton title={title} explanation={explanation} />}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.xs },
  heading: { flexDirection: 'row', alignItems: 'center', minHeight: spacing.xxl },
  title: { flex: 1 },
});
