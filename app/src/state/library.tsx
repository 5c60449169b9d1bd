import type { Library, LibraryState, LibraryView } from '@tracker/core/library';
import { createContext, type ReactNode, useState, useSyncExternalStore } from 'react';

import { useRequiredContext } from './useRequiredContext';

export const LibraryContext = createContext<Library | null>(null);
const LibraryViewContext = createContext<LibraryView | null>(null);

export function useLibrary(): Library {
  return useRequiredContext(LibraryContext);
}

/** `select` must return a primitive or a part of the state, not a newly built object. */
export function useLibraryState<Value>(select: (state: LibraryState) => Value): Value {
  const library = useLibrary();
  return useSyncExternalStore(library.subscribe, () => select(library.getState()));
}

export function useLibraryView(): LibraryView {
  return useRequiredContext(LibraryViewContext);
}

interface LibraryViewProviderProps {
  /** While false the view is not updated, so a save does not recompute every hidden screen. */
  isActive: boolean;
  children: ReactNode;
}

export function LibraryViewProvider({ isActive, children }: LibraryViewProviderProps): ReactNode {
  const library = useLibrary();
  const [view, setView] = useState(library.getView);
  const activeView = useLibraryState(() => (isActive ? library.getView() : null));
  if (activeView && activeView !== view) setView(activeView);
  return <LibraryViewContext value={view}>{children}</LibraryViewContext>;
}
