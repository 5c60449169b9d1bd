import type { PlayFormValues } from '../library';
import { setSheetScore } from './scoreSheet';
import { listSides, updateSide } from './teams';
import { readScore, updateAutomaticWinners } from './winners';

/** An input that the score keypad types into. */
export interface ScoreCell {
  participantId: string;
  /** A row of the score sheet, or null for the participant's score itself. */
  rowIndex: number | null;
}

const SUM_PATTERN = /[\d.,]\s*[-+−]/;
const TRAILING_OPERATOR_PATTERN = /[-+−]$/;

export function getCellText(
  values: PlayFormValues,
  { participantId, rowIndex }: ScoreCell,
): string {
  const participant = values.participants.find(({ id }) => id === participantId);
  return (rowIndex === null ? participant?.score : participant?.sheetScores[rowIndex]) ?? '';
}

/** Also updates what depends on the cell: teammates, the sheet's total and automatic winners. */
export function setCellText(
  values: PlayFormValues,
  { participantId, rowIndex }: ScoreCell,
  text: string,
): PlayFormValues {
  return updateAutomaticWinners(
    updateSide(values, participantId, (member) =>
      rowIndex === null ? { score: text } : setSheetScore(member, rowIndex, text),
    ),
  );
}

/** An operator replaces a trailing operator, as on a calculator. */
export function appendScoreCharacter(text: string, character: string): string {
  const isOperator = TRAILING_OPERATOR_PATTERN.test(character);
  return (isOperator ? text.replace(TRAILING_OPERATOR_PATTERN, '') : text) + character;
}

/** The result of a sum such as `12+7`; null for a plain number or invalid text. */
export function evaluateSum(text: string): string | null {
  return SUM_PATTERN.test(text) ? readScore(text) : null;
}

export function replaceSumWithResult(values: PlayFormValues, cell: ScoreCell): PlayFormValues {
  const result = evaluateSum(getCellText(values, cell));
  return result === null ? values : setCellText(values, cell, result);
}

/** Where Next leads: the next side, then the next row of the sheet. Null after the last cell. */
export function findNextCell(
  values: PlayFormValues,
  { participantId, rowIndex }: ScoreCell,
): ScoreCell | null {
  const sides = listSides(values);
  const sideIndex = sides.findIndex((side) => side.some(({ id }) => id === participantId));
  const nextParticipant = sides[sideIndex + 1]?.[0];
  if (nextParticipant) return { participantId: nextParticipant.id, rowIndex };

  const [firstParticipant] = values.participants;
  const hasNextRow = rowIndex !== null && rowIndex + 1 < values.sheetLabels.length;
  if (!firstParticipant || !hasNextRow) return null;
  return { participantId: firstParticipant.id, rowIndex: rowIndex + 1 };
}
