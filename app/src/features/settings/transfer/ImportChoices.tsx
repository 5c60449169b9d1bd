import type { ImportOptions, ImportPlan } from '@tracker/core/transfer';
import type { ReactNode } from 'react';

import { SwitchRow } from '../../../ui/controls/SwitchRow';
import { DateField } from '../../../ui/fields/DateField';
import { formatCount } from '../../../ui/format';
import { Card } from '../../../ui/layout/Card';
import { Text } from '../../../ui/Text';
import { MeChooser } from './MeChooser';

interface ImportChoicesProps {
  plan: ImportPlan;
  options: ImportOptions;
  onChange: (options: ImportOptions) => void;
}

export function ImportChoices({ plan, options, onChange }: ImportChoicesProps): ReactNode {
  const { fallbackDay = '', shouldRestoreDeletedPlays = false } = options;
  return (
    <>
      {plan.undatedPlayCount > 0 && (
        <Card isPadded>
          <Text variant="bodyLarge">
            {formatCount(plan.undatedPlayCount, 'play has', 'plays have')} no usable date, and will
            be left out unless you give one.
          </Text>
          <DateField
            label="Date for undated plays"
            value={fallbackDay}
            onChange={(day) => onChange({ ...options, fallbackDay: day })}
          />
        </Card>
      )}
      {plan.deletedPlayCount > 0 && (
        <Card isPadded>
          <SwitchRow
            label={`Bring back ${formatCount(plan.deletedPlayCount, 'play')} that you deleted`}
            value={shouldRestoreDeletedPlays}
            onChange={(value) => onChange({ ...options, shouldRestoreDeletedPlays: value })}
          />
        </Card>
      )}
      {plan.counts.plays.added > 0 && (
        <MeChooser plan={plan} onChange={(meId) => onChange({ ...options, meId })} />
      )}
    </>
  );
}
