import type { CollectionStatus, ScoringMode } from '../model';

export const SCORING_MODE_LABELS: Record<ScoringMode, string> = {
  highest: 'Highest wins',
  lowest: 'Lowest wins',
  coop: 'Cooperative',
  none: 'No score',
};

export const STATUS_LABELS: Record<CollectionStatus, string> = {
  owned: 'Owned',
  wishlist: 'Wishlist',
  previously_owned: 'Previously owned',
  not_owned: 'Played, not owned',
};
