import { MAX_SCORE_SHEET_ROWS, MAX_TEXT_LENGTH, type ScoreSheetRow } from '../../model';
import { convertFromHundredths, convertToHundredths } from '../../rules';
import type { SourcePlay } from '../source';
import { readScore } from './scores';
import { describePlay } from './selectNewPlays';
import type { Staging } from './Staging';
import { cleanText, fitText } from './values';

export interface ConvertedScoreSheet {
  rows: ScoreSheetRow[] | null;
  /** The cells that could not be stored, as written. */
  noteLines: string[];
}

/** Keeps the filled rows; a template also has rows for expansions that were not used. */
export function convertScoreSheet(staging: Staging, play: SourcePlay): ConvertedScoreSheet {
  const filledRows = (play.scoreSheet ?? []).filter(({ scores }) =>
    scores.some((cell) => cleanText(cell) !== ''),
  );
  if (filledRows.length > MAX_SCORE_SHEET_ROWS) {
    const subject = `${describePlay(play)}: a score sheet of over ${MAX_SCORE_SHEET_ROWS} rows`;
    staging.addNotice('left-behind', subject);
    return { rows: null, noteLines: [] };
  }

  const noteLines: string[] = [];
  const rows = filledRows.map((row, index) => {
    const label = fitText(staging, row.label, MAX_TEXT_LENGTH) ?? `Row ${index + 1}`;
    const scores = row.scores.map((cell) => {
      const score = readScore(cell);
      if (score === null && cleanText(cell) !== '') noteLines.push(`${label}: ${cell}`);
      return score !== null && row.isNegative ? negateScore(score) : score;
    });
    return { label, scores };
  });
  if (noteLines.length > 0) staging.addNotice('score-in-notes', describePlay(play));
  return { rows: rows.length > 0 ? rows : null, noteLines };
}

function negateScore(score: string): string {
  return convertFromHundredths(-convertToHundredths(score));
}
