import { guessDateOrder, listDateOrders, listOrderDependentCells } from './cells/dates';
import { parsePlayerList } from './cells/names';
import { type Grid, readCell } from './grid';
import { restorePlayerDetail } from './guess/detailColumns';
import {
  type Column,
  type DateOrder,
  findColumn,
  hasRowPerPlayer,
  listSampleRows,
  type SheetLayout,
  type SheetMapping,
} from './mapping';
import {
  type ColumnMeaning,
  isNameMeaning,
  isPlayerColumnMeaning,
  isRepeatableMeaning,
} from './meanings';

export interface DateOrderQuestion {
  exampleCell: string;
  orders: DateOrder[];
}

/** What the columns leave undetermined, whether or not the mapping holds an answer yet. */
export interface SheetQuestions {
  /** Null if no date depends on the order of day and month. */
  dateOrder: DateOrderQuestion | null;
  needsWinnerRule: boolean;
  needsGameName: boolean;
}

const SCORE_MEANINGS: ColumnMeaning[] = ['score', 'playerScore'];
const WINNER_MEANINGS: ColumnMeaning[] = [
  'winners',
  'won',
  'place',
  'placedPlayers',
  'playerPlace',
  'playerWon',
];

export function listSheetQuestions(grid: Grid, layout: SheetLayout): SheetQuestions {
  return {
    dateOrder: findDateOrderQuestion(grid, layout),
    needsWinnerRule: needsWinnerRule(grid, layout),
    needsGameName: !findColumn(layout.columns, 'game'),
  };
}

/** What the user must still answer before the sheet can be imported, or null. */
export function findMappingProblem(grid: Grid, mapping: SheetMapping): string | null {
  const questions = listSheetQuestions(grid, mapping);
  if (questions.needsGameName && mapping.gameName.trim() === '') {
    return 'Say which game these plays are of.';
  }
  if (questions.dateOrder && mapping.dateOrder === null) {
    return `Say whether the day or the month comes first in ${questions.dateOrder.exampleCell}.`;
  }
  if (questions.needsWinnerRule && mapping.winnerRule === null) {
    return 'Say whether the highest or the lowest score wins.';
  }
  return null;
}

/**
 * A meaning that only one column can have is taken from the column that had it. Player columns
 * all hold the same kind of result, so changing the kind of one changes the others. Once a row
 * is one player's, so are its score and result.
 */
export function setColumnMeaning(
  grid: Grid,
  mapping: SheetMapping,
  columnIndex: number,
  meaning: ColumnMeaning,
): SheetMapping {
  const previousMeaning = mapping.columns[columnIndex]?.meaning;
  const isResultKindChanged =
    isPlayerColumnMeaning(previousMeaning) && isPlayerColumnMeaning(meaning);
  const columns = mapping.columns.map((column): Column => {
    const isSibling = isResultKindChanged && column.meaning === previousMeaning;
    if (column.index === columnIndex || isSibling) return { ...column, meaning };
    const isReplaced = column.meaning === meaning && !isRepeatableMeaning(meaning);
    return isReplaced ? { ...column, meaning: 'ignored' } : column;
  });
  const changed = { ...mapping, columns, literalColumns: undefined };
  if (meaning === 'player' && hasRowPerPlayer(columns) && !hasRowPerPlayer(mapping.columns)) {
    const rows = listSampleRows(grid, mapping);
    changed.columns = columns.map((column) => restorePlayerDetail(column, rows));
  }
  return meaning === 'date' ? resetDateOrder(grid, changed) : changed;
}

export function resetDateOrder(grid: Grid, mapping: SheetMapping): SheetMapping {
  return { ...mapping, dateOrder: guessDateOrder(listDateCells(grid, mapping)) };
}

export function needsWinnerRule(grid: Grid, layout: SheetLayout): boolean {
  const { columns } = layout;
  if (columns.some(({ meaning }) => WINNER_MEANINGS.includes(meaning))) return false;

  const sampleRows = listSampleRows(grid, layout);
  const listedPlayers = columns
    .filter(({ meaning }) => isNameMeaning(meaning))
    .flatMap(({ index }) => sampleRows.flatMap((row) => parsePlayerList(readCell(row, index))));
  if (listedPlayers.some(({ isWinner, place }) => isWinner ?? place)) return false;
  return (
    columns.some(({ meaning }) => SCORE_MEANINGS.includes(meaning)) ||
    listedPlayers.some(({ score }) => score !== undefined)
  );
}

function findDateOrderQuestion(grid: Grid, layout: SheetLayout): DateOrderQuestion | null {
  const cells = listDateCells(grid, layout);
  const [exampleCell] = listOrderDependentCells(cells);
  return exampleCell ? { exampleCell, orders: listDateOrders(cells) } : null;
}

/** The distinct cells of the whole date column. */
function listDateCells(grid: Grid, { columns, firstRowIndex }: SheetLayout): string[] {
  const column = findColumn(columns, 'date');
  if (!column) return [];
  return [...new Set(grid.slice(firstRowIndex).map((row) => readCell(row, column.index)))];
}
