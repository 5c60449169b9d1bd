import { NEW_ME_NAME } from '../../plan/options';
import { findHeaderTerm, getHeaderKey, parseHeader } from '../cells/headers';
import { hasBareScores, splitNames } from '../cells/names';
import { type Grid, isMostly, readCell } from '../grid';
import { type Column, findColumn, getColumnTitle, isAboutAuthor } from '../mapping';
import { type DetailMeaning, isDetailMeaning, isListMeaning, isSeatMeaning } from '../meanings';

export interface DetailColumn extends Column {
  meaning: DetailMeaning;
}

/** A column that adds participants to a play, with the columns that describe them. */
export interface Seat {
  column: Column;
  /** The player that the header names, for a column that is one player's. */
  headerName: string;
  /** For a column of who finished in a place. */
  place?: number;
  /** True if the column writes scores after names, as in `Ada 50, Bo 40`. */
  isNumberScore: boolean;
  details: DetailColumn[];
}

export interface Seating {
  seats: Seat[];
  /** Describe the sheet's author, whom a solo log or a log of opponents need not name. */
  authorDetails: DetailColumn[];
  hasAuthor: boolean;
  /** About the participant whom the header names, else about all, such as a score of `10-7`. */
  sharedDetails: (DetailColumn & { ownerName: string })[];
}

/** Works out which participants each score, role or other detail column is about. */
export function arrangeSeats(
  columns: readonly Column[],
  sampleRows: Grid,
  commaNameKeys?: ReadonlySet<string>,
): Seating {
  const seats = listSeats(columns, sampleRows, commaNameKeys);
  const details = columns.filter((column): column is DetailColumn =>
    isDetailMeaning(column.meaning),
  );
  const hasResults = details.length > 0 || findColumn(columns, 'outcome') !== undefined;
  const hasAuthor = isAboutAuthor(columns) && (hasResults || seats.length > 0);
  const seating: Seating = { seats, hasAuthor, authorDetails: [], sharedDetails: [] };

  const seatsByKey = new Map(seats.map((seat) => [getSeatKey(seat), seat]));
  for (const detail of details) {
    const namedSeat = seatsByKey.get(getQualifierKey(parseHeader(detail.header).qualifier));
    const seat = namedSeat ?? (hasAuthor ? undefined : findSeatByPosition(detail, details, seats));
    if (seat) seat.details.push(detail);
    else if (hasAuthor) seating.authorDetails.push(detail);
    else seating.sharedDetails.push({ ...detail, ownerName: getHeaderName(detail) });
  }
  return seating;
}

function listSeats(
  columns: readonly Column[],
  sampleRows: Grid,
  commaNameKeys?: ReadonlySet<string>,
): Seat[] {
  const placeColumns = columns.filter(({ meaning }) => meaning === 'placedPlayers');
  return columns
    .filter(({ meaning }) => isSeatMeaning(meaning))
    .map((column) => ({
      column,
      headerName: getHeaderName(column),
      place: placeColumns.includes(column) ? getPlace(column, placeColumns) : undefined,
      isNumberScore: holdsBareScores(
        sampleRows.map((row) => splitNames(readCell(row, column.index), commaNameKeys)),
      ),
      details: [],
    }));
}

function holdsBareScores(lists: string[][]): boolean {
  return isMostly(
    lists.filter(({ length }) => length > 1),
    hasBareScores,
  );
}

/** Ada for "Ada" and "Ada's score"; Me for "My score" and "Did I win?". */
function getHeaderName(column: Column): string {
  const { qualifier } = parseHeader(column.header);
  if (/^(my|(did )?i)$/i.test(qualifier)) return NEW_ME_NAME;
  return /\D/.test(qualifier) ? qualifier : getColumnTitle(column);
}

/** The place that the header states, else the column's position among the place columns. */
function getPlace(column: Column, placeColumns: Column[]): number {
  const { term, qualifier } = parseHeader(column.header);
  if (term === 'winner') return 1;
  const position = placeColumns.indexOf(column) + 1;
  return term === 'loser' ? Math.max(position, 2) : Number(qualifier) || position;
}

function getSeatKey({ column }: Seat): string {
  return getQualifierKey(parseHeader(column.header).qualifier || getColumnTitle(column));
}

/** Synonyms share a key, so that "Losing score" belongs to "Loser". */
function getQualifierKey(qualifier: string): string {
  const key = getHeaderKey(qualifier);
  return key === 'their' ? 'opponent' : (findHeaderTerm(key) ?? key);
}

function findSeatByPosition(
  detail: DetailColumn,
  details: DetailColumn[],
  seats: Seat[],
): Seat | undefined {
  if (seats.length === 1) return seats.find(({ column }) => !isListMeaning(column.meaning));
  const siblings = details.filter(({ meaning }) => meaning === detail.meaning);
  // "Score 5" beside an empty "Player 5" column must not be given to player 4.
  const isNumbered = /^\d+$/.test(parseHeader(detail.header).qualifier);
  if (siblings.length === seats.length) return seats[siblings.indexOf(detail)];
  if (siblings.length === 1 || isNumbered) return undefined;
  return seats.filter(({ column }) => column.index < detail.index).at(-1);
}
