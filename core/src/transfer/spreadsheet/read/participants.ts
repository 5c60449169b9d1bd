import { NEW_ME_NAME } from '../../plan/options';
import { parsePlayerList } from '../cells/names';
import { isAbsenceMark, isFlag, parseFlag, parseKeyword } from '../cells/values';
import { type Column, getColumnTitle } from '../mapping';
import { type DetailMeaning, isPlayerColumnMeaning, type PlayerColumnMeaning } from '../meanings';
import { applyDetails, type SheetParticipant } from './details';
import type { Seat, Seating } from './seats';
import type { SheetRow } from './SheetRow';

const PLAYER_COLUMN_DETAILS: Record<PlayerColumnMeaning, DetailMeaning> = {
  playerScore: 'score',
  playerPlace: 'place',
  playerWon: 'won',
  playerPresent: 'role',
};

export function readParticipants(row: SheetRow, seating: Seating): SheetParticipant[] {
  const participants = omitAbsentSeats(row, seating.seats).flatMap((seat) => {
    const seated = readSeat(row, seat);
    if (seated.length > 0) applyDetails(row, seat.details, seated);
    return seated;
  });
  applyDetails(row, seating.sharedDetails, participants);
  return seating.hasAuthor ? addAuthor(row, seating, participants) : participants;
}

/** Where the row leaves absent players blank, "n/a" is a missing result and not an absence. */
function omitAbsentSeats(row: SheetRow, seats: Seat[]): Seat[] {
  if (seats.some(({ column }) => row.getCell(column) === '')) return seats;
  return seats.filter(
    ({ column }) => !isPlayerColumnMeaning(column.meaning) || !isAbsenceMark(row.getCell(column)),
  );
}

function readSeat(row: SheetRow, seat: Seat): SheetParticipant[] {
  const { column, place } = seat;
  if (isPlayerColumnMeaning(column.meaning)) return readPlayerColumn(row, seat, column.meaning);
  if (column.meaning === 'player') {
    return readSingleName(row, seat).map((player) => ({ seatHeader: column.header, ...player }));
  }

  const cell = row.getCell(column);
  if (cell === '' || parseKeyword(cell) === 'nobody') return [];
  if (place !== undefined && parseKeyword(cell) === 'tie') {
    row.reportCell(column);
    return [];
  }
  const team = column.meaning === 'teamPlayers' ? getColumnTitle(column) : undefined;
  return parsePlayerList(cell).map((player) => ({ place, team, ...player }));
}

function readPlayerColumn(
  row: SheetRow,
  { column, headerName }: Seat,
  meaning: PlayerColumnMeaning,
): SheetParticipant[] {
  const cell = row.getCell(column);
  if (cell === '') return [];

  const participants = [{ name: /^my$/i.test(headerName) ? NEW_ME_NAME : headerName }];
  // "W" and "L" record the result whatever else the column holds.
  const keyword = parseKeyword(cell);
  const detail = keyword === 'won' || keyword === 'lost' ? 'won' : PLAYER_COLUMN_DETAILS[meaning];
  if (detail === 'role' && isFlag(cell)) return parseFlag(cell) ? participants : [];

  applyDetails(row, [{ ...column, meaning: detail }], participants);
  return participants;
}

function readSingleName(row: SheetRow, { column, details }: Seat): SheetParticipant[] {
  const name = row.getCell(column);
  if (name === '' || parseKeyword(name) === 'nobody') {
    return details.some((detail) => holdsValue(row, detail)) ? [{ name }] : [];
  }
  if (details.some(({ meaning }) => meaning === 'score')) return [{ name }];

  const [listed, ...others] = parsePlayerList(name);
  return listed?.score !== undefined && others.length === 0 ? [listed] : [{ name }];
}

/** Exports fill the columns of an unused seat with zeros. */
function holdsValue(row: SheetRow, column: Column): boolean {
  const cell = row.getCell(column);
  return cell !== '' && parseKeyword(cell) !== 'no' && !isAbsenceMark(cell);
}

/** Against one opponent, the author's loss or tie is the opponent's win. */
function addAuthor(
  row: SheetRow,
  { authorDetails }: Seating,
  opponents: SheetParticipant[],
): SheetParticipant[] {
  const author: SheetParticipant = { name: NEW_ME_NAME };
  const participants = [author, ...opponents];
  for (const column of authorDetails) {
    const isScoreLine = column.meaning === 'score' && /^\d+ ?[-–:] ?\d+$/.test(row.getCell(column));
    applyDetails(row, [column], isScoreLine ? participants : [author]);
  }

  const [opponent] = opponents;
  const isLossOrTie = author.isWinner === false || parseKeyword(row.getText('won')) === 'tie';
  if (opponent && opponents.length === 1 && isLossOrTie) opponent.isWinner ??= true;
  return participants;
}
