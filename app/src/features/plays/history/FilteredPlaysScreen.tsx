import type { LibraryView } from '@tracker/core/library';
import { filterPlays, listFilterLabels, type PlayFilter } from '@tracker/core/stats';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useStackNavigation } from '../../../navigation/hooks';
import type { RouteProps } from '../../../navigation/screenDefinition';
import { useLibraryView } from '../../../state/library';
import { useViewQuery } from '../../../state/useViewQuery';
import { Button } from '../../../ui/controls/Button';
import { formatCount, formatDateRange, joinDetails } from '../../../ui/format';
import { EmptyState } from '../../../ui/layout/EmptyState';
import { Screen } from '../../../ui/layout/Screen';
import { Text } from '../../../ui/Text';
import { spacing } from '../../../ui/theme';
import { PlayList } from './PlayList';

const DEFAULT_PARAMS = { title: 'Plays', filter: {} };

/** The plays behind a figure. */
export function FilteredPlaysScreen({ route }: RouteProps<'FilteredPlays'>): ReactNode {
  // The query string of a hand-typed URL may lack either parameter.
  const { title, filter } = { ...DEFAULT_PARAMS, ...route.params };
  const view = useLibraryView();
  const navigation = useStackNavigation();
  const plays = useViewQuery(filterPlays, filter);

  return (
    <Screen title={title} layout="fill">
      <PlayList
        plays={plays}
        ListHeaderComponent={
          <View style={styles.summary}>
            <Text variant="headlineSmall">{formatCount(plays.length, 'play')}</Text>
            <Text color="onSurfaceVariant">{describeScope(view, filter)}</Text>
          </View>
        }
        ListEmptyComponent={
          <EmptyState title="No plays match">
            <Button mode="outlined" label="Go back" onPress={() => navigation.goBack()} />
          </EmptyState>
        }
      />
    </Screen>
  );
}

function describeScope(view: LibraryView, filter: PlayFilter): string {
  const { gameId, playerIds = [] } = filter;
  return joinDetails(
    formatDateRange(filter),
    gameId && view.getGame(gameId).name,
    playerIds.map((id) => view.getPlayer(id).name).join(', '),
    ...listFilterLabels(view, filter),
  );
}

const styles = StyleSheet.create({
  summary: { paddingHorizontal: spacing.lg, paddingTop: spacing.lg },
});
