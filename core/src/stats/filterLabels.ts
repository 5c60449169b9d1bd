import type { LibraryView } from '../library';
import type { PlayFilter, PlaySubset } from './playFilter';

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
export function listFilterLabels(view: LibraryView, filter: PlayFilter): string[] {
  const { gameIds, expansionId, winnerIds, loserIds, location, tableSize } = filter;
  const { role, winningRole, subset, playIds } = filter;

  function joinNames(playerIds: string[], separator: string): string {
    return playerIds.map((id) => view.getPlayer(id).name).join(separator);
  }

  const labels: string[] = [];
  if (gameIds?.length) labels.push(gameIds.map((id) => view.getGame(id).name).join(', '));
  if (expansionId !== undefined) {
    labels.push(`With ${view.stored.expansions.get(expansionId)?.name ?? 'an unknown expansion'}`);
  }
  if (winnerIds?.length) labels.push(`Won by ${joinNames(winnerIds, ' and ')}`);
  if (loserIds?.length) labels.push(`Not won by ${joinNames(loserIds, ' or ')}`);
  if (location !== undefined) labels.push(`At ${location}`);
  if (tableSize !== undefined) labels.push(formatTableSize(tableSize));
  if (role !== undefined) labels.push(`Played as ${role}`);
  if (winningRole !== undefined) labels.push(`Won as ${winningRole}`);
  if (subset !== undefined) labels.push(SUBSET_LABELS[subset]);
  if (playIds !== undefined) labels.push('Selected plays');
  return labels;
}
