import type { Participant, ScoreSheetRow } from '@tracker/core/model';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { useLibraryView } from '../../../state/library';
import { formatNumber, NO_VALUE } from '../../../ui/format';
import { Card } from '../../../ui/layout/Card';
import { Row } from '../../../ui/layout/Row';
import { Section } from '../../../ui/layout/Section';
import { Text } from '../../../ui/Text';
import { spacing, useAppTheme } from '../../../ui/theme';
import { getParticipantName } from '../participantName';

const LABEL_WIDTH = 84;
const CELL_WIDTH = 52;

interface ScoreSheetTableProps {
  rows: readonly ScoreSheetRow[];
  participants: readonly Participant[];
}

export function ScoreSheetTable({ rows, participants }: ScoreSheetTableProps): ReactNode {
  const view = useLibraryView();
  const names = participants.map((participant) => getParticipantName(view, participant));

  return (
    <Section title="Score sheet">
      <Card>
        <ScrollView horizontal tabIndex={0} contentContainerStyle={styles.grow}>
          <View role="table" style={styles.grow}>
            <TableRow label="Row" cells={names} isHeader />
            {rows.map(({ label, scores }, rowIndex) => (
              <TableRow
                key={rowIndex}
                label={label}
                cells={names.map((_, index) => {
                  const score = scores[index];
                  return score ? formatNumber(score) : NO_VALUE;
                })}
              />
            ))}
          </View>
        </ScrollView>
      </Card>
    </Section>
  );
}

interface TableRowProps {
  label: string;
  cells: readonly string[];
  isHeader?: boolean;
}

function TableRow({ label, cells, isHeader = false }: TableRowProps): ReactNode {
  const { colors } = useAppTheme();
  const { fontScale } = useWindowDimensions();
  return (
    <Row
      role="row"
      gap="xs"
      style={[styles.row, isHeader && { backgroundColor: colors.surfaceVariant }]}
    >
      <Text role="rowheader" color="onSurfaceVariant" style={{ width: LABEL_WIDTH * fontScale }}>
        {label}
      </Text>
      {cells.map((cell, index) => (
        <Text
          key={index}
          role={isHeader ? 'columnheader' : 'cell'}
          variant={isHeader ? 'titleSmall' : 'bodyMedium'}
          numberOfLines={isHeader ? 1 : undefined}
          style={[styles.cell, { width: CELL_WIDTH * fontScale }]}
        >
          {cell}
        </Text>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  grow: { flexGrow: 1 },
  row: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
  cell: { flexGrow: 1, textAlign: 'right' },
});
