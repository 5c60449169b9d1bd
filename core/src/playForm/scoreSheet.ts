import { dequal } from 'dequal';

import type { ParticipantValues, PlayFormValues } from '../library';
import { type Game, textSchema } from '../model';
import { convertFromHundredths, convertToHundredths } from '../rules';
import { readScore, updateAutomaticWinners } from './winners';

/** Starts with the game's own rows, or with one round. */
export function addScoreSheet(values: PlayFormValues, game: Game | undefined): PlayFormValues {
  const sheetLabels = game?.scoreSheetRows ?? [];
  return sheetLabels.length > 0 ? { ...values, sheetLabels } : addSheetRow(values);
}

/** `labels` as the game's `scoreSheetRows`, or null if they are invalid or the game has them. */
export function getNewGameRows(game: Game, labels: readonly string[]): string[] | null {
  const rows = labels.map((label) => label.trim());
  const areValid = rows.every((row) => row !== '' && textSchema.safeParse(row).success);
  return areValid && !dequal(rows, game.scoreSheetRows) ? rows : null;
}

export function addSheetRow(values: PlayFormValues): PlayFormValues {
  const label = `Round ${values.sheetLabels.length + 1}`;
  return { ...values, sheetLabels: [...values.sheetLabels, label] };
}

export function renameSheetRow(
  values: PlayFormValues,
  rowIndex: number,
  newLabel: string,
): PlayFormValues {
  const sheetLabels = values.sheetLabels.map((label, index) =>
    index === rowIndex ? newLabel : label,
  );
  return { ...values, sheetLabels };
}

export function removeLastSheetRow(values: PlayFormValues): PlayFormValues {
  const rowIndex = values.sheetLabels.length - 1;
  const participants = values.participants.map((participant) =>
    participant.sheetScores[rowIndex] ? setSheetScore(participant, rowIndex, '') : participant,
  );
  const sheetLabels = values.sheetLabels.slice(0, rowIndex);
  return updateAutomaticWinners({ ...values, sheetLabels, participants });
}

/** Sets one cell, and the participant's score to the total of their cells. */
export function setSheetScore(
  participant: ParticipantValues,
  rowIndex: number,
  text: string,
): ParticipantValues {
  const length = Math.max(participant.sheetScores.length, rowIndex + 1);
  const sheetScores = Array.from({ length }, (_, index) =>
    index === rowIndex ? text : (participant.sheetScores[index] ?? ''),
  );
  return { ...participant, sheetScores, score: computeSheetTotal(sheetScores) ?? '' };
}

/** The exact sum of the valid cells, or null if there are none. */
export function computeSheetTotal(sheetScores: readonly string[]): string | null {
  const scores = sheetScores.flatMap((text) => readScore(text) ?? []);
  if (scores.length === 0) return null;
  return convertFromHundredths(scores.reduce((sum, score) => sum + convertToHundredths(score), 0));
}

export function isSheetBlank({ participants }: PlayFormValues): boolean {
  return participants.every(({ sheetScores }) => sheetScores.every((text) => text.trim() === ''));
}
