import type { LibraryView } from '@tracker/core/library';
import { useMemo } from 'react';

import { useLibraryView } from './library';
import { useLocalDay } from './useLocalDay';

/** Memoizes `query(view, input)` until the library, `input`, the day or the time zone changes. */
export function useViewQuery<Input, Output>(
  query: (view: LibraryView, input: Input) => Output,
  input: Input,
): Output {
  const view = useLibraryView();
  const localDay = useLocalDay();
  // eslint-disable-next-line react-hooks/exhaustive-deps -- queries read the time zone implicitly
  return useMemo(() => query(view, input), [query, view, input, localDay]);
}
