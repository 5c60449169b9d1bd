import { listMergeCandidates, type NamedRecord } from '@tracker/core/library';
import { filterByName } from '@tracker/core/rules';
import { type ReactNode, useDeferredValue, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useStackNavigation } from '../../../navigation/hooks';
import type { RouteProps } from '../../../navigation/screenDefinition';
import { useLibraryView } from '../../../state/library';
import { SearchField } from '../../../ui/fields/SearchField';
import { joinDetails } from '../../../ui/format';
import { EmptyState } from '../../../ui/layout/EmptyState';
import { List } from '../../../ui/layout/List';
import { ListRow } from '../../../ui/layout/ListRow';
import { NotFoundScreen } from '../../../ui/layout/NotFoundScreen';
import { Screen } from '../../../ui/layout/Screen';
import { Text } from '../../../ui/Text';
import { spacing } from '../../../ui/theme';
import { MergeDialog } from './MergeDialog';
import { GAME_KIND, PLAYER_KIND, type RecordKind } from './recordKinds';

export function MergePlayerScreen({ route }: RouteProps<'MergePlayer'>): ReactNode {
  const player = useLibraryView().findPlayer(route.params.playerId);
  if (!player) return <NotFoundScreen recordName="player" />;
  return <MergeScreen kind={PLAYER_KIND} record={player} />;
}

export function MergeGameScreen({ route }: RouteProps<'MergeGame'>): ReactNode {
  const game = useLibraryView().findGame(route.params.gameId);
  if (!game) return <NotFoundScreen recordName="game" />;
  return <MergeScreen kind={GAME_KIND} record={game} />;
}

function MergeScreen({ kind, record }: { kind: RecordKind; record: NamedRecord }): ReactNode {
  const view = useLibraryView();
  const navigation = useStackNavigation();
  const [query, setQuery] = useState('');
  const [chosenRecord, setChosenRecord] = useState<NamedRecord | null>(null);

  const deferredQuery = useDeferredValue(query);
  const candidates = useMemo(
    () => listMergeCandidates(view, kind.table, record.id),
    [view, kind.table, record.id],
  );
  const matches = useMemo(
    () => filterByName(candidates, deferredQuery),
    [candidates, deferredQuery],
  );

  return (
    <Screen title={`Merge ${kind.noun}`} layout="fill">
      <View style={styles.search}>
        <SearchField label={`Search ${kind.table}`} value={query} onChange={setQuery} />
      </View>
      <List
        data={matches}
        scrollResetKey={deferredQuery}
        keyExtractor={({ id }) => id}
        ListHeaderComponent={
          <Text variant="bodyLarge" style={styles.question}>
            Which {kind.noun} is the same as {record.name}?
          </Text>
        }
        renderItem={({ item }) => (
          <ListRow
            title={item.name}
            description={joinDetails(
              item.isLikely && 'Likely duplicate',
              kind.describeRecord(view, item.id),
            )}
            leading={kind.renderPicture(view, item.id)}
            onPress={() => setChosenRecord(item)}
          />
        )}
        ListEmptyComponent={
          candidates.length === 0 ? (
            <EmptyState title="Nothing to merge with" message={`There is no other ${kind.noun}.`} />
          ) : (
            <EmptyState title="No matches" message="Try another part of the name." />
          )
        }
      />
      {chosenRecord && (
        <MergeDialog
          kind={kind}
          pair={{ survivor: record, duplicate: chosenRecord }}
          onDismiss={() => setChosenRecord(null)}
          onMerged={() => navigation.goBack()}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.lg, paddingTop: spacing.md, paddingBottom: spacing.sm },
  question: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
});
