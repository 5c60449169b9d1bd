import {
  type Column,
  COLUMN_MEANING_GROUPS,
  COLUMN_MEANING_LABELS,
  type ColumnMeaning,
  getColumnTitle,
} from '@tracker/core/transfer/spreadsheet';
import type { ReactNode } from 'react';

import { Button } from '../../../../ui/controls/Button';
import { Chip, ChipRow } from '../../../../ui/controls/Chip';
import { Field } from '../../../../ui/fields/Field';
import { Dialog } from '../../../../ui/overlays/Dialog';
import { Text } from '../../../../ui/Text';

interface ColumnMeaningDialogProps {
  column: Column;
  example: string;
  onSelect: (meaning: ColumnMeaning) => void;
  onDismiss: () => void;
}

export function ColumnMeaningDialog({
  column,
  example,
  onSelect,
  onDismiss,
}: ColumnMeaningDialogProps): ReactNode {
  return (
    <Dialog
      title={`What is under “${getColumnTitle(column)}”?`}
      onDismiss={onDismiss}
      actions={<Button label="Cancel" onPress={onDismiss} />}
    >
      <Text color="onSurfaceVariant" numberOfLines={2}>
        {example}
      </Text>
      {COLUMN_MEANING_GROUPS.map(({ title, meanings }) => (
        <Field key={title} label={title}>
          <ChipRow role="radiogroup" aria-label={title}>
            {meanings.map((meaning) => (
              <Chip
                key={meaning}
                role="radio"
                label={COLUMN_MEANING_LABELS[meaning]}
                isSelected={meaning === column.meaning}
                onPress={() => onSelect(meaning)}
              />
            ))}
          </ChipRow>
        </Field>
      ))}
    </Dialog>
  );
}
