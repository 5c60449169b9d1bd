import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ListRow, type ListRowProps } from '../layout/ListRow';
import { ExplanationButton } from '../overlays/ExplanationButton';
import { Text } from '../Text';

interface FigureRowProps extends Pick<ListRowProps, 'description' | 'leading' | 'onPress'> {
  label: string;
  value?: string;
  /** Adds a button that opens this definition. */
  explanation?: string;
}

/** A named figure as a row of a `Card`. `onPress` opens the plays behind it. */
export function FigureRow({ label, value, explanation, ...rowProps }: FigureRowProps): ReactNode {
  return (
    <View style={styles.container}>
      <View style={styles.row}>
        <ListRow
          title={label}
          accessibilityLabel={`${label}: ${[value, rowProps.description].filter(Boolean).join(', ')}`}
          trailing={
            value !== undefined && (
              <Text variant="titleLarge" color="primary">
                {value}
              </Text>
            )
          }
          {...rowProps}
        />
      </View>
      {explanation !== undefined && <ExplanationButton title={label} explanation={explanation} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexDirection: 'row', alignItems: 'center' },
  row: { flex: 1 },
});
