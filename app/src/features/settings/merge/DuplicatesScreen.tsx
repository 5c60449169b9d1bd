import {
  type DuplicatePair,
  findDuplicates,
  type LibraryView,
  type NamedRecord,
} from '@tracker/core/library';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { useStackNavigation } from '../../../navigation/hooks';
import { useLibraryView } from '../../../state/library';
import { Button } from '../../../ui/controls/Button';
import { Card } from '../../../ui/layout/Card';
import { EmptyState } from '../../../ui/layout/EmptyState';
import { List } from '../../../ui/layout/List';
import { ListRow } from '../../../ui/layout/ListRow';
import { Screen } from '../../../ui/layout/Screen';
import { Text } from '../../../ui/Text';
import { spacing } from '../../../ui/theme';
import { MergeDialog } from './MergeDialog';
import { GAME_KIND, PLAYER_KIND, type RecordKind } from './recordKinds';

interface Suggestion {
  kind: RecordKind;
  pair: DuplicatePair<NamedRecord>;
}

export function DuplicatesScreen(): ReactNode {
  const suggestions = useLibraryView().derive(listSuggestions);
  const navigation = useStackNavigation();
  const [openSuggestion, setOpenSuggestion] = useState<Suggestion | null>(null);

  if (suggestions.length === 0) {
    return (
      <Screen title="Duplicates">
        <EmptyState
          title="No duplicates found"
          message="You can also merge any two players or games from their own screens."
        >
          <Button mode="contained" label="Done" onPress={() => navigation.goBack()} />
        </EmptyState>
      </Screen>
    );
  }
  return (
    <Screen title="Duplicates" layout="fill">
      <List
        data={suggestions}
        keyExtractor={({ pair }) => pair.duplicate.id}
        renderItem={({ item }) => (
          <SuggestionCard suggestion={item} onMerge={() => setOpenSuggestion(item)} />
        )}
        ListHeaderComponent={
          <Text variant="bodyLarge" style={styles.introduction}>
            These names look alike. Merge the ones that are the same, and leave the rest.
          </Text>
        }
      />
      {openSuggestion && (
        <MergeDialog {...openSuggestion} onDismiss={() => setOpenSuggestion(null)} />
      )}
    </Screen>
  );
}

interface SuggestionCardProps {
  suggestion: Suggestion;
  onMerge: () => void;
}

function SuggestionCard({ suggestion: { kind, pair }, onMerge }: SuggestionCardProps): ReactNode {
  const view = useLibraryView();
  return (
    <Card style={styles.card}>
      {[pair.survivor, pair.duplicate].map(({ id, name }) => (
        <ListRow
          key={id}
          title={name}
          description={kind.describeRecord(view, id)}
          leading={kind.renderPicture(view, id)}
        />
      ))}
      <Button
        mode="contained-tonal"
        icon="merge"
        label="Merge"
        accessibilityLabel={`Merge ${pair.survivor.name} and ${pair.duplicate.name}`}
        onPress={onMerge}
        style={styles.mergeButton}
      />
    </Card>
  );
}

function listSuggestions(view: LibraryView): Suggestion[] {
  const duplicates = view.derive(findDuplicates);
  return [PLAYER_KIND, GAME_KIND].flatMap((kind) =>
    duplicates[kind.table].map((pair) => ({ kind, pair })),
  );
}

const styles = StyleSheet.create({
  introduction: { padding: spacing.lg },
  card: { marginHorizontal: spacing.lg, marginBottom: spacing.md, paddingTop: spacing.xs },
  mergeButton: { alignSelf: 'flex-end', marginRight: spacing.md, marginBottom: spacing.md },
});
