import type { Row } from '../grid';
import { isWrittenDate } from './dates';

const SUMMARY_LABEL_PATTERN =
  /^\s*((grand |sub)?totals?( (wins|plays|games|points|score))?|sum|average|avg|wins|win (rate|%)|summe|gesamt|totale|totaal):?\s*$/i;

/** A row of totals starts with such a label and has no date, unlike a play of a game so named. */
export function isSummaryRow(row: Row): boolean {
  const hasLabel = SUMMARY_LABEL_PATTERN.test(row.find(Boolean) ?? '');
  return hasLabel && !row.some((cell) => isWrittenDate(cell.trim()));
}
