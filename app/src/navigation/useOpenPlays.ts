import type { PlayFilter } from '@tracker/core/stats';

import { useOpenScreen } from './hooks';

/** Opens the plays behind a figure, under the figure's `title`. */
export function useOpenPlays(): (title: string, filter: PlayFilter) => void {
  const openScreen = useOpenScreen();
  return (title, filter) => openScreen('FilteredPlays', { title, filter });
}
