import {
  formatTableSize,
  listLocations,
  listPlayersByPlayCount,
  listTableSizes,
} from '@tracker/core/stats';
import { type ReactNode, useState } from 'react';

import type { StatsParams } from '../../../navigation/params';
import { useLibraryView } from '../../../state/library';
import { Button } from '../../../ui/controls/Button';
import { Chip, ChipRow } from '../../../ui/controls/Chip';
import { Disclosure } from '../../../ui/controls/Disclosure';
import { FilterChip } from '../../../ui/controls/FilterChip';
import { Dialog } from '../../../ui/overlays/Dialog';
import { PickerDialog } from '../../../ui/overlays/PickerDialog';
import { PlayerPicker } from '../../../ui/records/pickers';
import type { ScopeControlProps } from './PeriodSelector';
import { describeGroup, joinPlayerNames } from './scopeText';
import { serializePlayerIds } from './statsScope';

/** Narrows the statistics to chosen players, a location or a table size. */
export function GroupFilter({ scope: { filter }, onChange }: ScopeControlProps): ReactNode {
  const view = useLibraryView();
  const groupText = describeGroup(view, filter);
  const [isExpanded, setIsExpanded] = useState(groupText !== '');
  const [openDialog, setOpenDialog] = useState<'players' | 'location' | 'table-size'>();
  const { playerIds = [], location, tableSize } = filter;

  function closeDialog(): void {
    setOpenDialog(undefined);
  }

  function applyChanges(changes: StatsParams): void {
    closeDialog();
    onChange(changes);
  }

  function togglePlayer(playerId: string): void {
    const otherIds = playerIds.filter((id) => id !== playerId);
    const nextIds = playerIds.includes(playerId) ? otherIds : [...playerIds, playerId];
    onChange({ players: serializePlayerIds(nextIds) });
  }

  return (
    <Disclosure
      label={isExpanded || groupText === '' ? 'This group' : `This group: ${groupText}`}
      isExpanded={isExpanded}
      onChange={setIsExpanded}
    >
      <ChipRow>
        <FilterChip
          name="Who played"
          value={filter.playerIds && joinPlayerNames(view, playerIds)}
          onOpen={() => setOpenDialog('players')}
          onClear={() => onChange({ players: undefined })}
        />
        <FilterChip
          name="Location"
          value={location}
          onOpen={() => setOpenDialog('location')}
          onClear={() => onChange({ location: undefined })}
        />
        <FilterChip
          name="Table size"
          value={tableSize === undefined ? undefined : formatTableSize(tableSize)}
          onOpen={() => setOpenDialog('table-size')}
          onClear={() => onChange({ tableSize: undefined })}
        />
      </ChipRow>

      {openDialog === 'players' && (
        <PlayerPicker
          title="Plays with all of"
          items={view.derive(listPlayersByPlayCount)}
          checkedIds={playerIds}
          onSelect={({ id }) => togglePlayer(id)}
          onDismiss={closeDialog}
        />
      )}
      {openDialog === 'location' && (
        <PickerDialog
          title="Location"
          searchLabel="Search locations"
          items={view.derive(listLocations).map((name) => ({ id: name, name }))}
          onSelect={({ name }) => applyChanges({ location: name })}
          onDismiss={closeDialog}
        />
      )}
      {openDialog === 'table-size' && (
        <Dialog
          title="Table size"
          onDismiss={closeDialog}
          actions={<Button label="Cancel" onPress={closeDialog} />}
        >
          <ChipRow>
            {listTableSizes(view.plays).map((size) => (
              <Chip
                key={size}
                label={formatTableSize(size)}
                onPress={() => applyChanges({ tableSize: String(size) })}
              />
            ))}
          </ChipRow>
        </Dialog>
      )}
    </Disclosure>
  );
}
