import { isDate } from '../cells/dates';
import { findHeaderTerm } from '../cells/headers';
import type { HeaderTerm } from '../cells/headerTerms';
import { parsePlayerList } from '../cells/names';
import { parseTime } from '../cells/times';
import { isCoop, isFlag, isNumeric, isPlace, isResult, parseStartPlayer } from '../cells/values';
import { isMostly } from '../grid';
import type { ColumnMeaning } from '../meanings';
import { type ColumnGuess, holdsLists, holdsSequence, holdsText } from './columnGuess';

type MeaningRule = ColumnMeaning | ((column: ColumnGuess) => ColumnMeaning | undefined);

/** A clock value before this, under a header such as "Time", is more likely a duration. */
const EARLIEST_USUAL_START = '05:00';
/** Under a header such as "Result", numbers above this are scores. */
const MAX_USUAL_PLACE = 8;
const HOURS_UNIT_PATTERN = /[( _](h|hrs?|hours|std|stunden)\)?$/i;

/** With a fraction among them, durations up to this are in hours. */
const MAX_USUAL_HOURS = 12;
const RESULT_TERMS = new Set<HeaderTerm | undefined>(['result', 'score', 'place']);

/** A term that is absent here depends on the other columns, and is decided later. */
const RULES: Partial<Record<HeaderTerm, MeaningRule>> = {
  bggId: 'bggId',
  coop: 'coop',
  derived: 'ignored',
  extra: 'labeledNote',
  hours: 'durationHours',
  id: 'playId',
  location: 'location',
  notes: 'notes',
  opponent: 'opponents',
  quantity: 'quantity',
  resultIgnored: 'resultIgnored',
  role: 'role',
  score: 'score',
  team: 'team',
  username: 'username',
  variant: 'variant',
  date: guessDate,
  day: ({ cells }) => (isMostly(cells, isDate) ? 'date' : undefined),
  duration: guessDurationUnit,
  expansions: (column) => (isMostly(column.cells, isFlag) ? 'labeledNote' : 'expansions'),
  firstPlay: (column) => (holdsText(column) ? 'labeledNote' : 'firstPlay'),
  game: (column) => (isNumbering(column) ? 'playId' : 'game'),
  loser: (column) => (holdsText(column) ? 'placedPlayers' : 'ignored'),
  mode: ({ cells }) =>
    cells.some((cell) => isCoop(cell) && !isFlag(cell)) ? 'coop' : 'labeledNote',
  place: guessPlace,
  player: guessPlayer,
  result: guessResult,
  startPlayer: guessStart,
  time: (column) => (holdsTimesOfDay(column) ? 'time' : guessDurationUnit(column)),
  winner: (column) => (holdsFlags(column) ? 'won' : 'winners'),
  won: (column) => (holdsText(column) && !column.qualifier ? 'winners' : 'won'),
};

/** What the column's own header and cells say, without regard to the other columns. */
export function guessFromHeader(column: ColumnGuess): ColumnMeaning | undefined {
  if (column.cells.length === 0) return 'ignored';
  if (RESULT_TERMS.has(column.term) && isMostly(column.cells, listsResults)) return 'playerList';
  const rule = column.term && RULES[column.term];
  return typeof rule === 'function' ? rule(column) : rule;
}

/** `Ada 50, Bo 40` or `1. Ada, 2. Bo`. */
function listsResults(cell: string): boolean {
  const players = parsePlayerList(cell);
  return (
    players.length > 1 &&
    players.every(({ name, score, place }) => !isResult(name) && (score ?? place))
  );
}

/** Digits suffice: dates in an unknown format are then reported instead of ignored. */
function guessDate({ cells }: ColumnGuess): ColumnMeaning {
  return cells.some((cell) => /\d/.test(cell) && !isPlace(cell)) ? 'date' : 'labeledNote';
}

/** "Game" can number the plays, but 1830 and 1846 are names. */
function isNumbering(column: ColumnGuess): boolean {
  return holdsSequence(column) && isMostly(column.cells, isPlace);
}

function guessDurationUnit({ header, cells }: ColumnGuess): ColumnMeaning {
  if (/min/i.test(header)) return 'duration';
  const numbers = cells.map((cell) => Number(cell.replace(',', '.')));
  const holdsHours =
    isMostly(numbers, (number) => number <= MAX_USUAL_HOURS) &&
    numbers.some((number) => number % 1 > 0);
  return holdsHours || HOURS_UNIT_PATTERN.test(header) ? 'durationHours' : 'duration';
}

function holdsTimesOfDay({ cells }: ColumnGuess): boolean {
  return isMostly(cells, (cell) => (parseTime(cell) ?? '') >= EARLIEST_USUAL_START);
}

function guessPlayer(column: ColumnGuess): ColumnMeaning {
  const isCountOrId =
    isMostly(column.cells, isNumeric) || findHeaderTerm(column.qualifier) === 'id';
  if (isCountOrId) return 'ignored';
  return holdsLists(column) ? 'playerList' : 'player';
}

/** "Place" is a rank, or who took a rank ("2nd place"), or where the game was played. */
function guessPlace(column: ColumnGuess): ColumnMeaning {
  if (isMostly(column.cells, (cell) => isPlace(cell) || isNumeric(cell))) return 'place';
  return /^\d+$/.test(column.qualifier) ? 'placedPlayers' : 'location';
}

/** Mostly ones with a few twos are places or seat numbers. */
function holdsFlags(column: ColumnGuess): boolean {
  return isMostly(column.cells, isFlag) && findHighestNumber(column) <= 1;
}

function findHighestNumber({ cells }: ColumnGuess): number {
  return Math.max(0, ...cells.map((cell) => parseInt(cell, 10)).filter(Number.isFinite));
}

export function guessResult(column: ColumnGuess): ColumnMeaning | undefined {
  const { cells } = column;
  if (holdsFlags(column)) return 'won';
  if (isMostly(cells, isPlace) && findHighestNumber(column) <= MAX_USUAL_PLACE) return 'place';
  return isMostly(cells, (cell) => /^-?\d/.test(cell)) ? 'score' : undefined;
}

function guessStart(column: ColumnGuess): ColumnMeaning {
  if (isMostly(column.cells, isDate)) return 'date';
  if (holdsTimesOfDay(column)) return 'time';
  const holdsMarks = isMostly(column.cells, (cell) => parseStartPlayer(cell) !== undefined);
  return holdsMarks ? 'startPlayer' : 'startPlayerName';
}
