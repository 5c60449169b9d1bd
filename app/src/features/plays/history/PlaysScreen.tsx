import { filterPlays, type PlayFilter } from '@tracker/core/stats';
import { type ReactNode, useState } from 'react';

import { useOpenScreen } from '../../../navigation/hooks';
import { QuarantineNotice } from '../../../shell/QuarantineNotice';
import { useLibraryView } from '../../../state/library';
import { useViewQuery } from '../../../state/useViewQuery';
import { AddButton } from '../../../ui/controls/AddButton';
import { Button } from '../../../ui/controls/Button';
import { Chip } from '../../../ui/controls/Chip';
import { formatCount } from '../../../ui/format';
import { EmptyState } from '../../../ui/layout/EmptyState';
import { Screen } from '../../../ui/layout/Screen';
import { Text } from '../../../ui/Text';
import { useSyncRefresh } from '../../settings/account/useSyncRefresh';
import { DraftList } from '../form/drafts/DraftList';
import { HistoryFilters } from './HistoryFilters';
import { NoPlaysYet } from './NoPlaysYet';
import { PlayList } from './PlayList';

export function PlaysScreen(): ReactNode {
  const view = useLibraryView();
  const openScreen = useOpenScreen();
  const [filter, setFilter] = useState<PlayFilter>({});
  const plays = useViewQuery(filterPlays, filter);
  const { onRefresh, refreshing } = useSyncRefresh();
  const [newestPlay] = view.plays;
  const isFiltered = Object.values(filter).some(Boolean);

  return (
    <Screen
      title="Plays"
      layout="fill"
      actions={onRefresh && [{ icon: 'refresh-cw', label: 'Refresh', onPress: onRefresh }]}
    >
      <QuarantineNotice />
      <DraftList />
      {newestPlay && <HistoryFilters filter={filter} onChange={setFilter} />}
      <PlayList
        plays={plays}
        scrollResetKey={filter}
        onRefresh={onRefresh}
        refreshing={refreshing}
        firstPlayAction={
          isFiltered ? (
            <Text color="onSurfaceVariant">{formatCount(plays.length, 'play')} found</Text>
          ) : (
            <Chip
              label="Play again"
              icon="repeat"
              onPress={() => openScreen('LogPlay', { repeatPlayId: newestPlay?.id })}
            />
          )
        }
        ListEmptyComponent={
          newestPlay ? (
            <EmptyState title="No plays match">
              <Button mode="outlined" label="Clear filters" onPress={() => setFilter({})} />
            </EmptyState>
          ) : (
            <NoPlaysYet />
          )
        }
      />
      {newestPlay && <AddButton label="Log play" onPress={() => openScreen('LogPlay')} />}
    </Screen>
  );
}
