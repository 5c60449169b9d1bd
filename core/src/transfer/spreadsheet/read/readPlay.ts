import { groupBy, idSchema, MAX_PARTICIPANTS } from '../../../model';
import { getNameKey } from '../../../rules';
import type { SourceGame, SourcePlay, SourceScoreSheetRow } from '../../source';
import { createSourceIds } from '../../sourceIds';
import { parseDate } from '../cells/dates';
import { parseDuration, parseTime } from '../cells/times';
import { parseFlag, parseKeyword, parseQuantity, parseWholeNumber } from '../cells/values';
import { parseExportedList } from '../exportFormat';
import { getColumnTitle, type SheetMapping } from '../mapping';
import type { ColumnMeaning } from '../meanings';
import { convertParticipant, type SheetParticipant } from './details';
import { readParticipants } from './participants';
import { findRowWith, type PlayRows } from './playRows';
import { applyResult } from './results';
import type { Seating } from './seats';
import type { SheetRow } from './SheetRow';

const EXPANSION_SEPARATOR = /[,;|\n]|\s\+\s/;

export function readPlay(rows: PlayRows, seating: Seating, mapping: SheetMapping): SourcePlay {
  const [firstRow] = rows;
  const getText = (meaning: ColumnMeaning): string => findRowWith(rows, meaning).getText(meaning);

  const participants = rows.flatMap((row) => readParticipants(row, seating));
  const scoringMode = applyResult(rows, participants, mapping.winnerRule);
  markStartPlayer(findRowWith(rows, 'startPlayerName'), participants);

  return {
    id: mapping.isOwnExport ? idSchema.safeParse(getText('playId')).data : undefined,
    game: readGame(firstRow, mapping),
    expansions: readExpansions(findRowWith(rows, 'expansions'), mapping),
    playedAt: readPlayedAt(firstRow, mapping),
    quantity: findRowWith(rows, 'quantity').parseCell('quantity', parseQuantity),
    durationMin: readDuration(rows),
    location: getText('location'),
    variant: getText('variant'),
    notes: readNotes(rows),
    scoringMode,
    resultIgnored: findRowWith(rows, 'resultIgnored').parseCell('resultIgnored', parseFlag),
    participants: participants.map(convertParticipant),
    scoreSheet: assembleScoreSheet(participants),
  };
}

function readGame(row: SheetRow, { gameName }: SheetMapping): SourceGame {
  const name = row.getText('game') || gameName;
  const exportedId = row.getText('gameId');
  if (exportedId) return { name, id: exportedId };
  const bggId = row.parseCell('bggId', parseWholeNumber);
  return bggId ? { name, sourceIds: createSourceIds('bgg', String(bggId)) } : { name };
}

function readExpansions(row: SheetRow, { isOwnExport }: SheetMapping): SourceGame[] {
  return row
    .listFilledColumns('expansions')
    .flatMap((column) => {
      const cell = row.getCell(column);
      if (isOwnExport) return parseExportedList(cell);
      // A column headed by one expansion's name marks the plays that used it.
      const keyword = parseKeyword(cell);
      if (keyword === 'yes') return [getColumnTitle(column)];
      return keyword || /^base( game)?$/i.test(cell) ? [] : cell.split(EXPANSION_SEPARATOR);
    })
    .map((name) => ({ name: name.trim() }))
    .filter(({ name }) => name !== '');
}

function readPlayedAt(row: SheetRow, { dateOrder }: SheetMapping): string {
  const date =
    row.parseCell('date', (cell) => parseDate(cell, dateOrder ?? 'day-first')) ??
    parseDate(`${row.getText('year')} ${row.getText('month')} ${row.getText('day')}`, 'year-first');
  if (date === undefined) return '';
  const time = date.includes('T') ? undefined : row.parseCell('time', parseTime);
  return time ? `${date}T${time}` : date;
}

function readDuration(rows: PlayRows): number | undefined {
  const minutesRow = findRowWith(rows, 'duration');
  const hoursRow = findRowWith(rows, 'durationHours');
  return (
    minutesRow.parseCell('duration', (cell) => parseDuration(cell, 'minutes')) ??
    hoursRow.parseCell('durationHours', (cell) => parseDuration(cell, 'hours'))
  );
}

/** Where a play's rows differ in a labeled column, each value is attributed to its player. */
function readNotes(rows: PlayRows): string {
  const notes = rows.flatMap((row) =>
    row.listFilledColumns('notes').map((column) => row.getCell(column)),
  );
  const labeledCells = rows.flatMap((row) =>
    row.listFilledColumns('labeledNote').map((column) => ({ row, column })),
  );
  for (const [column, cells] of groupBy(labeledCells, (cell) => cell.column)) {
    const values = new Set(cells.map(({ row }) => row.getCell(column)));
    const attributed = cells.map(({ row }) => `${row.getText('player')} ${row.getCell(column)}`);
    const text = (values.size === 1 ? [...values] : attributed).join(', ');
    notes.push(column.header ? `${column.header}: ${text}` : text);
  }
  return [...new Set(notes)].join('\n');
}

function markStartPlayer(row: SheetRow, participants: SheetParticipant[]): void {
  const startPlayer = row.parseCell('startPlayerName', (cell) =>
    participants.find(({ name }) => getNameKey(name) === getNameKey(cell)),
  );
  if (startPlayer) startPlayer.startPlayer = true;
}

/** Turns each participant's parts into rows. Two rows may have the same label. */
function assembleScoreSheet(participants: SheetParticipant[]): SourceScoreSheetRow[] | undefined {
  if (participants.length > MAX_PARTICIPANTS) return undefined;
  const sheetRows: SourceScoreSheetRow[] = [];
  participants.forEach(({ scoreParts = [] }, participantIndex) => {
    const unfilledRows = new Set(sheetRows);
    for (const { label, score } of scoreParts) {
      let sheetRow = [...unfilledRows].find((candidate) => candidate.label === label);
      if (!sheetRow) {
        sheetRow = { label, scores: participants.map(() => '') };
        sheetRows.push(sheetRow);
      }
      unfilledRows.delete(sheetRow);
      sheetRow.scores[participantIndex] = score;
    }
  });
  return sheetRows.length > 0 ? sheetRows : undefined;
}
