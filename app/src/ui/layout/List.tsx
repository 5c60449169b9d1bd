import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { type ReactNode, useEffect, useRef } from 'react';
import { StyleSheet } from 'react-native';

import { ADD_BUTTON_CLEARANCE } from '../controls/AddButton';

// With FlashList's default, a row inserted at the top lands out of view.
const KEEP_SCROLL_OFFSET = { disabled: true };
/** FlashList's default on phones. In a browser it is twice this, which delays the first paint. */
const DRAW_DISTANCE = 250;

interface ListProps<Item> extends FlashListProps<Item> {
  /** The list scrolls to the top when this changes; pass the search, filter or sort. */
  scrollResetKey?: unknown;
}

/** A FlashList with the app's defaults. */
export function List<Item>({ scrollResetKey, ...props }: ListProps<Item>): ReactNode {
  const listRef = useRef<FlashListRef<Item>>(null);

  useEffect(() => {
    listRef.current?.scrollToTop({ animated: false });
  }, [scrollResetKey]);

  return (
    <FlashList
      ref={listRef}
      maintainVisibleContentPosition={KEEP_SCROLL_OFFSET}
      drawDistance={DRAW_DISTANCE}
      keyboardShouldPersistTaps="handled"
      automaticallyAdjustKeyboardInsets
      contentContainerStyle={styles.content}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: ADD_BUTTON_CLEARANCE },
});
