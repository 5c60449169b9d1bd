import type { LibraryView } from '@tracker/core/library';
import { useMemo } from 'react';

import { useLibraryView } from './library';
import { useLocalDay } from './useLocalDay';

/** Memoizes `query` until the library, `input`, the day or the time zone changes. */
export function useViewQuery<Input, Output>(
  query: (view: LibraryView, input: Input, today: string) => Output,
  input: Input,
): Output {
  // Queries read the time zone implicitly, so React Compiler would drop that dependency.
  'use no memo';
  const view = useLibraryView();
  const localDay = useLocalDay();
  return useMemo(() => query(view, input, localDay.today), [query, view, input, localDay]);
}
