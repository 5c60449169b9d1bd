import type { PlayFilter } from '@tracker/core/stats';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLibraryView } from '../../../state/library';
import { ChipRow } from '../../../ui/controls/Chip';
import { FilterChip } from '../../../ui/controls/FilterChip';
import { SearchField } from '../../../ui/fields/SearchField';
import { formatDateRange } from '../../../ui/format';
import { DateRangeDialog } from '../../../ui/overlays/DateRangeDialog';
import { GamePicker, PlayerPicker } from '../../../ui/records/pickers';
import { spacing } from '../../../ui/theme';

interface HistoryFiltersProps {
  filter: PlayFilter;
  onChange: (filter: PlayFilter) => void;
}

export function HistoryFilters({ filter, onChange }: HistoryFiltersProps): ReactNode {
  const view = useLibraryView();
  const [openDialog, setOpenDialog] = useState<'game' | 'player' | 'dates'>();
  const { search = '', gameId, playerIds: [playerId] = [], from, to } = filter;

  function closeDialog(): void {
    setOpenDialog(undefined);
  }

  function updateFilter(changes: PlayFilter): void {
    closeDialog();
    onChange({ ...filter, ...changes });
  }

  return (
    <View style={styles.filters}>
      <SearchField
        label="Search games, notes, places"
        value={search}
        onChange={(text) => updateFilter({ search: text || undefined })}
      />
      <ChipRow isScrollable>
        <FilterChip
          name="Game"
          value={gameId && view.getGame(gameId).name}
          onOpen={() => setOpenDialog('game')}
          onClear={() => updateFilter({ gameId: undefined })}
        />
        <FilterChip
          name="Player"
          value={playerId && view.getPlayer(playerId).name}
          onOpen={() => setOpenDialog('player')}
          onClear={() => updateFilter({ playerIds: undefined })}
        />
        <FilterChip
          name="Date range"
          value={(from ?? to) && formatDateRange(filter)}
          onOpen={() => setOpenDialog('dates')}
          onClear={() => updateFilter({ from: undefined, to: undefined })}
        />
      </ChipRow>

      {openDialog === 'game' && (
        <GamePicker
          title="Filter by game"
          items={view.gamesByName}
          onSelect={({ id }) => updateFilter({ gameId: id })}
          onDismiss={closeDialog}
        />
      )}
      {openDialog === 'player' && (
        <PlayerPicker
          title="Filter by player"
          items={view.playersByName}
          onSelect={({ id }) => updateFilter({ playerIds: [id] })}
          onDismiss={closeDialog}
        />
      )}
      {openDialog === 'dates' && (
        <DateRangeDialog
          title="Filter by date"
          range={filter}
          onApply={updateFilter}
          onDismiss={closeDialog}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  filters: { paddingHorizontal: spacing.lg, paddingTop: spacing.md, gap: spacing.xs },
});
