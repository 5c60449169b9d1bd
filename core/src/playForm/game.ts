import type { PlayFormValues } from '../library';
import { type Game, type ScoringMode, toggleItem } from '../model';
import { isSheetBlank } from './scoreSheet';
import { updateAutomaticWinners } from './winners';

/**
 * Keeps the scores, and resets what described the previous game: expansions and first-time flags.
 * Only a new play takes the game's scoring mode and score sheet.
 */
export function selectGame(
  values: PlayFormValues,
  game: Game,
  { isNewPlay }: { isNewPlay: boolean },
): PlayFormValues {
  if (game.id === values.gameId) return values;
  const participants =
    values.gameId === null
      ? values.participants
      : values.participants.map((participant) => ({ ...participant, firstPlay: null }));
  const nextValues = { ...values, gameId: game.id, expansionIds: [], participants };
  if (!isNewPlay) return nextValues;

  const sheetLabels = isSheetBlank(values) ? (game.scoreSheetRows ?? []) : values.sheetLabels;
  return setScoringMode({ ...nextValues, sheetLabels }, game.scoringMode);
}

export function setScoringMode(values: PlayFormValues, scoringMode: ScoringMode): PlayFormValues {
  return updateAutomaticWinners({ ...values, scoringMode });
}

export function toggleExpansion(values: PlayFormValues, expansionId: string): PlayFormValues {
  return { ...values, expansionIds: toggleItem(values.expansionIds, expansionId) };
}
