import type { LibraryView } from '../library';
import type { PlayFilter, PlaySubset } from './playFilter';

export interface FilterLabel {
  key: keyof PlayFilter;
  label: string;
}

const SUBSET_LABELS: Record<PlaySubset, string> = {
  counted: 'Result counts',
  competitive: 'Competitive',
  coop: 'Cooperative',
  solo: 'Solo',
  timed: 'With a duration',
  scored: 'With scores',
  'winner-scored': 'With a winning score',
  'start-player': 'With a start player',
  'start-player-won': 'Won by the start player',
  'new-to-me': 'New to me',
};

export function formatTableSize(tableSize: number): string {
  return tableSize === 1 ? '1 player' : `${tableSize} players`;
}

/** Describes the criteria of `filter` other than its search, game, players and dates. */
export function listFilterLabels(view: LibraryView, filter: PlayFilter): FilterLabel[] {
  const { expansionId, winnerIds, loserIds, location, tableSize } = filter;
  const { role, winningRole, subset, playIds } = filter;

  function joinNames(playerIds: string[], separator: string): string {
    return playerIds.map((id) => view.getPlayer(id).name).join(separator);
  }

  const labels: FilterLabel[] = [];
  if (expansionId !== undefined) {
    const name = view.stored.expansions.get(expansionId)?.name ?? 'an unknown expansion';
    labels.push({ key: 'expansionId', label: `With ${name}` });
  }
  if (winnerIds?.length) {
    labels.push({ key: 'winnerIds', label: `Won by ${joinNames(winnerIds, ' and ')}` });
  }
  if (loserIds?.length) {
    labels.push({ key: 'loserIds', label: `Not won by ${joinNames(loserIds, ' or ')}` });
  }
  if (location !== undefined) labels.push({ key: 'location', label: `At ${location}` });
  if (tableSize !== undefined) labels.push({ key: 'tableSize', label: formatTableSize(tableSize) });
  if (role !== undefined) labels.push({ key: 'role', label: `Played as ${role}` });
  if (winningRole !== undefined) {
    labels.push({ key: 'winningRole', label: `Won as ${winningRole}` });
  }
  if (subset !== undefined) labels.push({ key: 'subset', label: SUBSET_LABELS[subset] });
  if (playIds !== undefined) labels.push({ key: 'playIds', label: 'Selected plays' });
  return labels;
}
