import { type RefObject, useCallback, useRef } from 'react';
import type { HostInstance, View, ScrollView } from 'react-native';

import { spacing } from '../../../../ui/theme';

const SCREEN_PADDING = spacing.lg;
const TARGET_MARGIN = spacing.md;

interface ScrollIntoView {
  scrollRef: RefObject<ScrollView | null>;
  /** For one view around all of the screen's content; its position gives the scroll offset. */
  contentRef: RefObject<View | null>;
  /** Scrolls by the least distance that shows all of `target`. */
  scrollIntoView: (target: HostInstance) => void;
}

export function useScrollIntoView(): ScrollIntoView {
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);

  const scrollIntoView = useCallback((targetView: HostInstance) => {
    const viewportView = scrollRef.current?.getNativeScrollRef();
    if (!viewportView || !contentRef.current) return;

    void Promise.all([
      measureEdges(viewportView),
      measureEdges(contentRef.current),
      measureEdges(targetView),
    ]).then(([viewport, content, target]) => {
      const overflowBelow = Math.max(0, target.bottom + TARGET_MARGIN - viewport.bottom);
      const distance = Math.min(overflowBelow, target.top - TARGET_MARGIN - viewport.top);
      const offset = viewport.top + SCREEN_PADDING - content.top;
      if (distance !== 0) scrollRef.current?.scrollTo({ y: offset + distance, animated: false });
    });
  }, []);

  return { scrollRef, contentRef, scrollIntoView };
}

function measureEdges(view: HostInstance): Promise<{ top: number; bottom: number }> {
  return new Promise((resolve) => {
    view.measureInWindow((_left, top, _width, height) => resolve({ top, bottom: top + height }));
  });
}
