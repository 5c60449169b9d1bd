import {
  type Column,
  type Grid,
  sampleColumns,
  setColumnMeaning,
  type SheetMapping,
} from '@tracker/core/transfer/spreadsheet';
import { type ReactNode, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../../ui/controls/Button';
import { formatCount, joinDetails } from '../../../../ui/format';
import { Card } from '../../../../ui/layout/Card';
import { Text } from '../../../../ui/Text';
import { spacing } from '../../../../ui/theme';
import { ColumnMeaningDialog } from './ColumnMeaningDialog';
import { ColumnRow } from './ColumnRow';
import { SheetQuestions } from './SheetQuestions';

const EXAMPLE_CELL_COUNT = 4;
const INITIAL_COLUMN_COUNT = 30;

interface SheetMappingEditorProps {
  grid: Grid;
  mapping: SheetMapping;
  onChange: (mapping: SheetMapping) => void;
}

/** A spreadsheet's open questions, and the changeable meaning of each filled column. */
export function SheetMappingEditor({
  grid,
  mapping,
  onChange,
}: SheetMappingEditorProps): ReactNode {
  const { columns, firstRowIndex } = mapping;
  const [editedColumn, setEditedColumn] = useState<Column | null>(null);
  const [isShowingAll, setIsShowingAll] = useState(false);

  const examples = useMemo(
    () =>
      sampleColumns(grid.slice(firstRowIndex), columns.length, EXAMPLE_CELL_COUNT).map((cells) =>
        joinDetails(...cells),
      ),
    [grid, firstRowIndex, columns.length],
  );
  const filledColumns = columns.filter(({ index }) => examples[index]);
  const shownColumns = isShowingAll ? filledColumns : filledColumns.slice(0, INITIAL_COLUMN_COUNT);

  return (
    <View style={styles.editor}>
      <SheetQuestions grid={grid} mapping={mapping} onChange={onChange} />
      <Text color="onSurfaceVariant">Tap a column to change how it is read.</Text>
      <Card>
        {shownColumns.map((column) => (
          <ColumnRow
            key={column.index}
            column={column}
            example={examples[column.index] ?? ''}
            onPress={() => setEditedColumn(column)}
          />
        ))}
      </Card>
      {shownColumns.length < filledColumns.length && (
        <Button
          label={`Show all ${formatCount(filledColumns.length, 'column')}`}
          onPress={() => setIsShowingAll(true)}
        />
      )}
      {editedColumn && (
        <ColumnMeaningDialog
          column={editedColumn}
          example={examples[editedColumn.index] ?? ''}
          onDismiss={() => setEditedColumn(null)}
          onSelect={(meaning) => {
            setEditedColumn(null);
            if (meaning === editedColumn.meaning) return;
            onChange(setColumnMeaning(grid, mapping, editedColumn.index, meaning));
          }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  editor: { gap: spacing.sm },
});
