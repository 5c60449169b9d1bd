import { filterByName } from '@tracker/core/rules';
import { type CollectionSort, listCollection } from '@tracker/core/stats';
import { type ReactNode, useDeferredValue, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useOpenScreen } from '../../../navigation/hooks';
import { useLibraryState, useLibraryView } from '../../../state/library';
import { useCommand } from '../../../state/useCommand';
import { AddButton } from '../../../ui/controls/AddButton';
import { Button } from '../../../ui/controls/Button';
import { ChoiceChips } from '../../../ui/controls/ChoiceChips';
import { SearchField } from '../../../ui/fields/SearchField';
import { STATUS_LABELS } from '../../../ui/labels';
import { EmptyState } from '../../../ui/layout/EmptyState';
import { Screen } from '../../../ui/layout/Screen';
import { spacing } from '../../../ui/theme';
import { CollectionHeader } from './CollectionHeader';
import { GameGrid } from './GameGrid';
import { GameList } from './GameList';

const STATUS_FILTER_LABELS = { all: 'All', ...STATUS_LABELS };

export function CollectionScreen(): ReactNode {
  const openScreen = useOpenScreen();
  const hasGames = useLibraryView().games.size > 0;
  if (hasGames) return <Collection />;
  return (
    <Screen title="Collection">
      <EmptyState
        title="No games yet"
        message="Keep the games you own, have played and wish for in one place."
      >
        <Button
          mode="contained"
          icon="plus"
          label="Add first game"
          onPress={() => openScreen('AddGame')}
        />
      </EmptyState>
    </Screen>
  );
}

function Collection(): ReactNode {
  const view = useLibraryView();
  const openScreen = useOpenScreen();
  const runCommand = useCommand();
  const isGrid = useLibraryState((state) => state.preferences.collectionLayout === 'grid');
  const [search, setSearch] = useState('');
  const [status, setStatus] = useState<keyof typeof STATUS_FILTER_LABELS>('all');
  const [sort, setSort] = useState<CollectionSort>('name');

  const query = useDeferredValue(search).trim();
  const summaries = useMemo(() => {
    const sorted = listCollection(view, sort, status === 'all' ? undefined : status);
    return filterByName(sorted, query);
  }, [view, sort, status, query]);

  function toggleLayout(): Promise<boolean> {
    return runCommand(({ draft }) => {
      draft.preferences.collectionLayout = isGrid ? 'list' : 'grid';
    });
  }

  function clearFilters(): void {
    setSearch('');
    setStatus('all');
  }

  const Games = isGrid ? GameGrid : GameList;
  return (
    <Screen
      title="Collection"
      layout="fill"
      actions={[
        isGrid
          ? { icon: 'list', label: 'Show as list', onPress: toggleLayout }
          : { icon: 'layout-grid', label: 'Show as grid', onPress: toggleLayout },
      ]}
    >
      <View style={styles.filters}>
        <SearchField label="Search games" value={search} onChange={setSearch} />
        <ChoiceChips
          isScrollable
          label="Status"
          options={STATUS_FILTER_LABELS}
          value={status}
          onChange={(nextStatus) => setStatus(nextStatus)}
        />
      </View>
      <Games
        data={summaries}
        scrollResetKey={`${sort}/${status}/${query}`}
        ListHeaderComponent={
          summaries.length === 0 ? null : (
            <CollectionHeader
              gameCount={summaries.length}
              sort={sort}
              onSortChange={setSort}
              isSearching={query !== ''}
            />
          )
        }
        ListEmptyComponent={
          <EmptyState title="No games match">
            <Button mode="outlined" label="Clear filters" onPress={clearFilters} />
          </EmptyState>
        }
      />
      <AddButton label="Add game" onPress={() => openScreen('AddGame')} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  filters: { paddingHorizontal: spacing.lg, paddingTop: spacing.md, gap: spacing.xs },
});
