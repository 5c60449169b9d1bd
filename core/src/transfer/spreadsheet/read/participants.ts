import { getNameKey } from '../../../rules';
import { NEW_ME_NAME } from '../../plan/options';
import { parsePlayerList } from '../cells/names';
import { isAbsenceMark, isFlag, isNumeric, parseFlag, parseKeyword } from '../cells/values';
import { type Column, getColumnTitle } from '../mapping';
import {
  type DetailMeaning,
  isListMeaning,
  isPlayerColumnMeaning,
  type PlayerColumnMeaning,
} from '../meanings';
import { applyDetails, type SheetParticipant } from './details';
import type { Seat, Seating } from './seats';
import type { SheetRow } from './SheetRow';

const PLAYER_COLUMN_DETAILS: Record<PlayerColumnMeaning, DetailMeaning> = {
  playerScore: 'score',
  playerPlace: 'place',
  playerWon: 'won',
  playerPresent: 'role',
};

interface Mention {
  column: Column;
  participant: SheetParticipant;
}

export function readParticipants(row: SheetRow, seating: Seating): SheetParticipant[] {
  const mentions = omitAbsentSeats(row, seating.seats).flatMap((seat) => {
    const seated = readSeat(row, seat);
    if (seated.length > 0) applyDetails(row, seat.details, seated);
    return seated.map((participant) => ({ column: seat.column, participant }));
  });
  const participants = combineMentions(mentions);
  for (const column of seating.sharedDetails) {
    const owner = participants.find(
      ({ name }) => getNameKey(name) === getNameKey(column.ownerName),
    );
    applyDetails(row, [column], owner ? [owner] : participants);
  }
  if (!seating.hasAuthor) return participants;

  const author = mentions.find(isAuthor)?.participant ?? { name: NEW_ME_NAME };
  const opponents = participants.filter((participant) => participant !== author);
  applyAuthorDetails(row, seating, author, opponents);
  return [author, ...opponents];
}

function isAuthor({ column, participant }: Mention): boolean {
  return column.meaning === 'player' || getNameKey(participant.name) === getNameKey(NEW_ME_NAME);
}

/**
 * A name in both a list and a column of results is one participant. Twice in one cell, or under
 * both "Player 1" and "Player 2", it is two.
 */
function combineMentions(mentions: Mention[]): SheetParticipant[] {
  const firstMentions = new Map<string, Mention>();
  return mentions.flatMap((mention) => {
    const { column, participant } = mention;
    const nameKey = getNameKey(participant.name);
    const first = firstMentions.get(nameKey) ?? mention;
    firstMentions.set(nameKey, first);
    const isSameKind = first.column.meaning === column.meaning && !isListMeaning(column.meaning);
    if (first.column === column || isSameKind) return [participant];
    Object.assign(first.participant, participant);
    return [];
  });
}

/** Where the row leaves absent players blank, "n/a" is a missing result and not an absence. */
function omitAbsentSeats(row: SheetRow, seats: Seat[]): Seat[] {
  if (seats.some(({ column }) => row.getCell(column) === '')) return seats;
  return seats.filter(
    ({ column }) => !isPlayerColumnMeaning(column.meaning) || !isAbsenceMark(row.getCell(column)),
  );
}

function readSeat(row: SheetRow, seat: Seat): SheetParticipant[] {
  const { column, place, isNumberScore } = seat;
  if (isPlayerColumnMeaning(column.meaning)) return readPlayerColumn(row, seat, column.meaning);
  if (column.meaning === 'player') {
    return readSingleName(row, seat).map((player) => ({ seatHeader: column.header, ...player }));
  }

  const cell = row.getCell(column);
  const keyword = parseKeyword(cell);
  if (cell === '' || keyword === 'nobody' || keyword === 'game') return [];
  if (isNumeric(cell) || keyword === 'tie' || keyword === 'everyone') {
    row.reportCell(column);
    return [];
  }
  const players = parsePlayerList(cell, { isNumberScore, commaNameKeys: row.commaNameKeys });
  if (column.meaning === 'teamPlayers') {
    return players.map((player) => ({ team: getColumnTitle(column), ...player }));
  }
  return place === undefined ? players : players.map((player) => ({ place, ...player }));
}

function readPlayerColumn(
  row: SheetRow,
  { column, headerName }: Seat,
  meaning: PlayerColumnMeaning,
): SheetParticipant[] {
  const cell = row.getCell(column);
  if (cell === '') return [];

  const participants = [{ name: headerName }];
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

  const [listed, ...others] = parsePlayerList(name, { commaNameKeys: row.commaNameKeys });
  return listed?.score !== undefined && others.length === 0 ? [listed] : [{ name }];
}

/** Exports fill the columns of an unused seat with zeros. */
function holdsValue(row: SheetRow, column: Column): boolean {
  const cell = row.getCell(column);
  return cell !== '' && parseKeyword(cell) !== 'no' && !isAbsenceMark(cell);
}

/** Against one opponent, the author's loss or tie is the opponent's win. */
function applyAuthorDetails(
  row: SheetRow,
  { authorDetails }: Seating,
  author: SheetParticipant,
  opponents: SheetParticipant[],
): void {
  const participants = [author, ...opponents];
  for (const column of authorDetails) {
    const isScoreLine = column.meaning === 'score' && /^\d+ ?[-–:] ?\d+$/.test(row.getCell(column));
    applyDetails(row, [column], isScoreLine ? participants : [author]);
  }

  const [opponent] = opponents;
  const isLossOrTie = author.isWinner === false || parseKeyword(row.getText('won')) === 'tie';
  if (opponent && opponents.length === 1 && isLossOrTie) opponent.isWinner ??= true;
}
