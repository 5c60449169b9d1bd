import { getUnit, type LibraryView } from '@tracker/core/library';
import { getUnitKey, type RejectedUnit, type UnitRef } from '@tracker/core/model';
import type { SyncEngine } from '@tracker/core/sync';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useLibraryView } from '../../../state/library';
import { Button } from '../../../ui/controls/Button';
import { formatCount, formatDate, formatNumber } from '../../../ui/format';
import { Notice } from '../../../ui/layout/Notice';
import { useSnackbar } from '../../../ui/overlays/Snackbar';
import { Text } from '../../../ui/Text';
import { describeSyncFailure } from './messages';

const MAX_LISTED_UNITS = 20;

interface RejectedUnitsProps {
  engine: SyncEngine;
  units: readonly RejectedUnit[];
}

export function RejectedUnits({ engine, units }: RejectedUnitsProps): ReactNode {
  const view = useLibraryView();
  const showSnackbar = useSnackbar();
  const unlistedCount = units.length - MAX_LISTED_UNITS;

  async function retryUnits(): Promise<void> {
    const result = await engine.retryRejectedUnits();
    if (!result.ok) showSnackbar(describeSyncFailure(result.error));
  }

  return (
    <>
      <Notice
        tone="error"
        message={`The server refused ${formatCount(units.length, 'record, which is', 'records, which are')} only on this device. The rest still syncs.`}
      />
      {units.slice(0, MAX_LISTED_UNITS).map((unit) => (
        <View key={getUnitKey(unit)} accessible>
          <Text variant="titleSmall">{describeUnit(view, unit)}</Text>
          <Text color="onSurfaceVariant">{unit.reason}</Text>
        </View>
      ))}
      {unlistedCount > 0 && <Text>and {formatNumber(unlistedCount)} more</Text>}
      <Button mode="outlined" label="Retry" onPress={retryUnits} />
    </>
  );
}

function describeUnit(view: LibraryView, ref: UnitRef): string | undefined {
  const unit = getUnit(view.stored, ref);
  if (unit?.table !== 'plays') return unit?.record.name;
  const { gameId, playedAt } = unit.record;
  return `${view.getGame(gameId).name}, played ${formatDate(Date.parse(playedAt))}`;
}
