import type { LibraryView } from '@tracker/core/library';
import { type Suggestion, type SuggestionRequest, suggestGames } from '@tracker/core/stats';
import { memo, type ReactNode, useDeferredValue, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useOpenScreen } from '../../../navigation/hooks';
import { useLibraryView } from '../../../state/library';
import { useViewQuery } from '../../../state/useViewQuery';
import { Button } from '../../../ui/controls/Button';
import { formatCount } from '../../../ui/format';
import { EmptyState } from '../../../ui/layout/EmptyState';
import { List } from '../../../ui/layout/List';
import { ListRow } from '../../../ui/layout/ListRow';
import { Screen } from '../../../ui/layout/Screen';
import { GameCover } from '../../../ui/records/GameCover';
import { Text } from '../../../ui/Text';
import { spacing } from '../../../ui/theme';
import { describeReason } from './reasonText';
import { RequestFields } from './RequestFields';

const EMPTY_REQUEST: SuggestionRequest = { playerIds: [], guestCount: 0, availableMinutes: null };

function querySuggestions(
  view: LibraryView,
  request: SuggestionRequest | null,
  today: string,
): Suggestion[] | null {
  return request && suggestGames(view, request, today);
}

export function SuggestionsScreen(): ReactNode {
  const openScreen = useOpenScreen();
  const [request, setRequest] = useState(EMPTY_REQUEST);
  // The fields are painted first, both on opening and after a tap.
  const deferredRequest = useDeferredValue<SuggestionRequest | null>(request, null);
  const suggestions = useViewQuery(querySuggestions, deferredRequest);

  return (
    <Screen title="What shall we play?" layout="fill">
      <List
        data={suggestions}
        keyExtractor={({ game }) => game.id}
        renderItem={({ item }) =>
          deferredRequest && <SuggestionRow suggestion={item} request={deferredRequest} />
        }
        ListHeaderComponent={
          <View style={styles.header}>
            <RequestFields request={request} onChange={setRequest} />
            {suggestions && suggestions.length > 0 && (
              <Text variant="titleLarge" headingLevel={2} aria-live="polite">
                {formatCount(suggestions.length, 'game fits', 'games fit')}
              </Text>
            )}
          </View>
        }
        ListEmptyComponent={
          suggestions && (
            <EmptyState
              title="No owned game fits"
              message="Allow more time, change who is here, or add a game that you own."
            >
              <Button mode="outlined" label="Add game" onPress={() => openScreen('AddGame')} />
            </EmptyState>
          )
        }
      />
    </Screen>
  );
}

interface SuggestionRowProps {
  suggestion: Suggestion;
  request: SuggestionRequest;
}

const SuggestionRow = memo(function SuggestionRow({
  suggestion: { game, reasons },
  request,
}: SuggestionRowProps): ReactNode {
  const view = useLibraryView();
  const openScreen = useOpenScreen();
  const gameId = game.id;
  const seats = [...request.playerIds, ...new Array<null>(request.guestCount).fill(null)];
  const playerIds = seats.length > 0 ? seats : undefined;
  return (
    <View style={styles.row}>
      <View style={styles.summary}>
        <ListRow
          title={game.name}
          leading={<GameCover game={game} />}
          onPress={() => openScreen('GameDetail', { gameId })}
        >
          {reasons.map((reason) => (
            <Text key={reason.kind} variant="bodySmall" color="onSurfaceVariant">
              {describeReason(view, reason)}
            </Text>
          ))}
        </ListRow>
      </View>
      <Button
        label="Log"
        accessibilityLabel={`Log ${game.name}`}
        onPress={() => openScreen('LogPlay', { gameId, playerIds })}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  header: { padding: spacing.lg, paddingBottom: spacing.xs, gap: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center' },
  summary: { flex: 1 },
});
