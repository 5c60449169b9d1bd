import {
  type Column,
  COLUMN_MEANING_LABELS,
  getColumnTitle,
} from '@tracker/core/transfer/spreadsheet';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from '../../../../ui/Icon';
import { ListRow } from '../../../../ui/layout/ListRow';
import { Row } from '../../../../ui/layout/Row';
import { Text } from '../../../../ui/Text';

interface ColumnRowProps {
  column: Column;
  /** The column's first few cells. */
  example: string;
  onPress: () => void;
}

export function ColumnRow({ column, example, onPress }: ColumnRowProps): ReactNode {
  const title = getColumnTitle(column);
  const meaningLabel = COLUMN_MEANING_LABELS[column.meaning];
  return (
    <ListRow
      title={title}
      accessibilityLabel={`${title}: ${meaningLabel}`}
      onPress={onPress}
      trailing={
        <Row gap="xs" style={styles.meaning}>
          <Text
            variant="labelLarge"
            color={column.meaning === 'ignored' ? 'onSurfaceVariant' : 'primary'}
            style={styles.meaningLabel}
          >
            {meaningLabel}
          </Text>
          <Icon name="chevron-down" />
        </Row>
      }
    >
      <Text variant="bodySmall" color="onSurfaceVariant" numberOfLines={1}>
        {example}
      </Text>
    </ListRow>
  );
}

const styles = StyleSheet.create({
  meaning: { maxWidth: '55%' },
  meaningLabel: { flexShrink: 1, textAlign: 'right' },
});
