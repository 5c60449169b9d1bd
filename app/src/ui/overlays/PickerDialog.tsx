import { filterByName } from '@tracker/core/rules';
import { type ReactNode, useDeferredValue, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../controls/Button';
import { SearchField } from '../fields/SearchField';
import { Icon } from '../Icon';
import { List } from '../layout/List';
import { ListRow } from '../layout/ListRow';
import { Text } from '../Text';
import { spacing } from '../theme';
import { Dialog } from './Dialog';

export interface PickerDialogProps<Item> {
  title: string;
  searchLabel: string;
  items: readonly Item[];
  /** Makes the rows checkboxes, for choosing several; `onSelect` then toggles. */
  checkedIds?: readonly string[];
  onSelect: (item: Item) => void;
  onDismiss: () => void;
  renderLeading?: (item: Item) => ReactNode;
  /** Rendered above the matches, for example to offer creating what was typed. */
  renderHeader?: (query: string, clearQuery: () => void) => ReactNode;
}

/** A searchable list of named items. */
export function PickerDialog<Item extends { id: string; name: string }>({
  title,
  searchLabel,
  items,
  checkedIds,
  onSelect,
  onDismiss,
  renderLeading,
  renderHeader,
}: PickerDialogProps<Item>): ReactNode {
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);
  const matches = useMemo(() => filterByName(items, deferredQuery), [items, deferredQuery]);
  // Done would drop a name that was typed and neither added nor cleared.
  const hasUnaddedName = Boolean(checkedIds && renderHeader && query && matches.length === 0);

  return (
    <Dialog
      layout="fill"
      title={title}
      onDismiss={onDismiss}
      actions={
        <Button
          label={checkedIds ? 'Done' : 'Cancel'}
          isDisabled={hasUnaddedName}
          onPress={onDismiss}
        />
      }
    >
      <View style={styles.search}>
        <SearchField label={searchLabel} value={query} onChange={setQuery} />
      </View>
      {renderHeader?.(query, () => setQuery(''))}
      <List
        data={matches}
        scrollResetKey={deferredQuery}
        keyExtractor={(item) => item.id}
        renderItem={({ item }) => (
          <ListRow
            title={item.name}
            leading={renderLeading?.(item)}
            isChecked={checkedIds?.includes(item.id)}
            trailing={checkedIds?.includes(item.id) && <Icon name="check" />}
            onPress={() => {
              setQuery('');
              onSelect(item);
            }}
          />
        )}
        ListEmptyComponent={
          renderHeader ? null : (
            <Text color="onSurfaceVariant" style={styles.empty}>
              No matches
            </Text>
          )
        }
      />
    </Dialog>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  empty: { padding: spacing.lg },
});
