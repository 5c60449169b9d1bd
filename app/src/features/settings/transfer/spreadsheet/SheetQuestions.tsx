import {
  type DateOrder,
  type Grid,
  listSheetQuestions,
  type SheetMapping,
  type WinnerRule,
} from '@tracker/core/transfer/spreadsheet';
import { type ReactNode, useMemo } from 'react';

import { Chip, ChipRow } from '../../../../ui/controls/Chip';
import { ChoiceChips } from '../../../../ui/controls/ChoiceChips';
import { Field } from '../../../../ui/fields/Field';
import { SCORING_MODE_LABELS } from '../../../../ui/labels';
import { Card } from '../../../../ui/layout/Card';
import { GameNameField } from './GameNameField';

const DATE_ORDER_LABELS: Record<DateOrder, string> = {
  'day-first': 'Day first',
  'month-first': 'Month first',
  'year-first': 'Year first',
};

const WINNER_QUESTION = 'No winners are marked. Which score wins?';
const WINNER_RULE_LABELS: Record<WinnerRule, string> = {
  highest: SCORING_MODE_LABELS.highest,
  lowest: SCORING_MODE_LABELS.lowest,
  none: "Don't mark winners",
};

interface SheetQuestionsProps {
  grid: Grid;
  mapping: SheetMapping;
  onChange: (mapping: SheetMapping) => void;
}

export function SheetQuestions({ grid, mapping, onChange }: SheetQuestionsProps): ReactNode {
  const { columns, firstRowIndex } = mapping;
  const { needsGameName, dateOrder, needsWinnerRule } = useMemo(
    () => listSheetQuestions(grid, { columns, firstRowIndex }),
    [grid, columns, firstRowIndex],
  );
  if (!needsGameName && !dateOrder && !needsWinnerRule) return null;

  return (
    <Card isPadded>
      {needsGameName && (
        <GameNameField
          value={mapping.gameName}
          onChange={(gameName) => onChange({ ...mapping, gameName })}
        />
      )}
      {dateOrder && (
        <Field label={`What comes first in ${dateOrder.exampleCell}?`}>
          <ChipRow role="radiogroup" aria-label={`Order of ${dateOrder.exampleCell}`}>
            {dateOrder.orders.map((order) => (
              <Chip
                key={order}
                role="radio"
                label={DATE_ORDER_LABELS[order]}
                isSelected={order === mapping.dateOrder}
                onPress={() => onChange({ ...mapping, dateOrder: order })}
              />
            ))}
          </ChipRow>
        </Field>
      )}
      {needsWinnerRule && (
        <Field label={WINNER_QUESTION}>
          <ChoiceChips
            label={WINNER_QUESTION}
            options={WINNER_RULE_LABELS}
            value={mapping.winnerRule}
            onChange={(winnerRule) => onChange({ ...mapping, winnerRule })}
          />
        </Field>
      )}
    </Card>
  );
}
