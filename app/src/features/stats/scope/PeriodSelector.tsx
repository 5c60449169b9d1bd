import { type DateRange, getYearRange } from '@tracker/core/rules';
import { listPlayYears } from '@tracker/core/stats';
import { type ReactNode, useState } from 'react';

import type { StatsParams } from '../../../navigation/params';
import { useLibraryView } from '../../../state/library';
import { Chip, ChipRow } from '../../../ui/controls/Chip';
import { ChoiceChips } from '../../../ui/controls/ChoiceChips';
import { DateRangeDialog } from '../../../ui/overlays/DateRangeDialog';
import { PERIOD_LABELS } from './scopeText';
import type { Period, StatsScope } from './statsScope';

export interface ScopeControlProps {
  scope: StatsScope;
  onChange: (changes: StatsParams) => void;
}

export function PeriodSelector({ scope, onChange }: ScopeControlProps): ReactNode {
  const view = useLibraryView();
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  function selectPeriod(period: Period): void {
    if (period === 'custom') setIsDialogOpen(true);
    else onChange({ period, from: undefined, to: undefined });
  }

  function applyRange({ from, to }: DateRange): void {
    setIsDialogOpen(false);
    onChange({ period: (from ?? to) ? 'custom' : 'all-time', from, to });
  }

  return (
    <>
      <ChoiceChips
        label="Period"
        options={PERIOD_LABELS}
        value={scope.period}
        onChange={selectPeriod}
      />
      {isDialogOpen && (
        <DateRangeDialog
          title={PERIOD_LABELS.custom}
          range={scope.period === 'custom' ? scope.filter : {}}
          onApply={applyRange}
          onDismiss={() => setIsDialogOpen(false)}
        >
          <ChipRow role="group" aria-label="Whole years">
            {listPlayYears(view).map((year) => (
              <Chip
                key={year}
                label={String(year)}
                onPress={() => applyRange(getYearRange(year))}
              />
            ))}
          </ChipRow>
        </DateRangeDialog>
      )}
    </>
  );
}
