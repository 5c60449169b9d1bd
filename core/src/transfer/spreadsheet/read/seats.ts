import { findHeaderTerm, getHeaderKey, parseHeader } from '../cells/headers';
import { type Column, findColumn, getColumnTitle, isAboutAuthor } from '../mapping';
import { type DetailMeaning, isDetailMeaning, isSeatMeaning } from '../meanings';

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
  details: DetailColumn[];
}

export interface Seating {
  seats: Seat[];
  /** Describe the sheet's author, whom a solo log or a log of opponents does not name. */
  authorDetails: DetailColumn[];
  hasAuthor: boolean;
  /** Hold one value for each participant of the row, such as a score of `10-7`. */
  sharedDetails: DetailColumn[];
}

/** Works out which participants each score, role or other detail column is about. */
export function arrangeSeats(columns: readonly Column[]): Seating {
  const seats = listSeats(columns);
  const details = columns.filter((column): column is DetailColumn =>
    isDetailMeaning(column.meaning),
  );
  const hasResults = details.length > 0 || findColumn(columns, 'outcome') !== undefined;
  const hasAuthor = isAboutAuthor(columns) && (hasResults || seats.length > 0);
  const seating: Seating = { seats, hasAuthor, authorDetails: [], sharedDetails: [] };

  const seatsByKey = new Map(seats.map((seat) => [getSeatKey(seat), seat]));
  for (const detail of details) {
    const namedSeat = seatsByKey.get(getQualifierKey(parseHeader(detail.header).qualifier));
    if (namedSeat) namedSeat.details.push(detail);
    else if (hasAuthor) seating.authorDetails.push(detail);
    else
      (findSeatByPosition(detail, details, seats)?.details ?? seating.sharedDetails).push(detail);
  }
  return seating;
}

function listSeats(columns: readonly Column[]): Seat[] {
  const placeColumns = columns.filter(({ meaning }) => meaning === 'placedPlayers');
  return columns
    .filter(({ meaning }) => isSeatMeaning(meaning))
    .map((column) => {
      const { qualifier } = parseHeader(column.header);
      return {
        column,
        headerName: /\D/.test(qualifier) ? qualifier : getColumnTitle(column),
        place: placeColumns.includes(column) ? getPlace(column, placeColumns) : undefined,
        details: [],
      };
    });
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
  if (seats.length === 1) return seats[0];
  const siblings = details.filter(({ meaning }) => meaning === detail.meaning);
  // "Score 5" beside an empty "Player 5" column must not be given to player 4.
  const isNumbered = /^\d+$/.test(parseHeader(detail.header).qualifier);
  if (siblings.length === seats.length) return seats[siblings.indexOf(detail)];
  if (siblings.length === 1 || isNumbered) return undefined;
  return seats.filter(({ column }) => column.index < detail.index).at(-1);
}
