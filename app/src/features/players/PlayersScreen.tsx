import { filterByName } from '@tracker/core/rules';
import { listRoster, type RosterEntry } from '@tracker/core/stats';
import { memo, type ReactNode, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsShownInDetailPane, useOpenScreen } from '../../navigation/hooks';
import { useLibraryView } from '../../state/library';
import { AddButton } from '../../ui/controls/AddButton';
import { Button } from '../../ui/controls/Button';
import { SearchField } from '../../ui/fields/SearchField';
import { formatCount, formatWinRate, joinDetails } from '../../ui/format';
import { EmptyState } from '../../ui/layout/EmptyState';
import { List } from '../../ui/layout/List';
import { ListRow } from '../../ui/layout/ListRow';
import { Screen } from '../../ui/layout/Screen';
import { PlayerAvatar } from '../../ui/records/PlayerAvatar';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/theme';

export function PlayersScreen(): ReactNode {
  const roster = listRoster(useLibraryView());
  const openScreen = useOpenScreen();
  const [query, setQuery] = useState('');
  const matches = useMemo(() => filterByName(roster, query), [roster, query]);
  const hasPlayers = roster.length > 0;
  const openPlayerForm = (): void => openScreen('AddPlayer');

  return (
    <Screen title="Players" layout="fill">
      {hasPlayers && (
        <View style={styles.search}>
          <SearchField label="Search players" value={query} onChange={setQuery} />
        </View>
      )}
      <List
        data={matches}
        scrollResetKey={query}
        keyExtractor={({ player }) => player.id}
        renderItem={({ item }) => <RosterRow {...item} />}
        ListEmptyComponent={
          hasPlayers ? (
            <EmptyState title="No players match">
              <Button mode="outlined" label="Show everyone" onPress={() => setQuery('')} />
            </EmptyState>
          ) : (
            <EmptyState title="No players yet" message="Add yourself and the people you play with.">
              <Button mode="contained" icon="plus" label="Add player" onPress={openPlayerForm} />
            </EmptyState>
          )
        }
      />
      {hasPlayers && <AddButton label="Add player" onPress={openPlayerForm} />}
    </Screen>
  );
}

const RosterRow = memo(function RosterRow({ player, record }: RosterEntry): ReactNode {
  const openScreen = useOpenScreen();
  return (
    <ListRow
      title={player.name}
      description={joinDetails(
        player.isMe && 'Me',
        player.archived && 'Archived',
        formatCount(record.plays.count, 'play'),
      )}
      leading={<PlayerAvatar player={player} size={44} />}
      trailing={
        <View style={styles.winRate}>
          <Text variant="titleLarge" color="primary">
            {formatWinRate(record.overall.wins.count, record.overall.plays.count)}
          </Text>
          <Text variant="labelSmall" color="onSurfaceVariant">
            win rate
          </Text>
        </View>
      }
      isSelected={useIsShownInDetailPane(player.id)}
      onPress={() => openScreen('PlayerDetail', { playerId: player.id })}
    />
  );
});

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.lg, paddingTop: spacing.md, paddingBottom: spacing.sm },
  winRate: { alignItems: 'flex-end' },
});
