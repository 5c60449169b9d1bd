import { MAX_PARTICIPANTS, type ScoringMode } from '../../../model';
import { computeWinners, getNameKey, parseScore } from '../../../rules';
import { areAllZero } from '../../plan/scores';
import { isFormulaError } from '../cells/formulaErrors';
import { parsePlayerList } from '../cells/names';
import { isCoop, parseFlag, parseKeyword, parseScoringMode } from '../cells/values';
import type { WinnerRule } from '../mapping';
import type { SheetParticipant } from './details';
import { findRowWith, type PlayRows } from './playRows';
import type { SheetRow } from './SheetRow';

/** Marks the winners among `participants`. Returns the scoring mode if the sheet implies one. */
export function applyResult(
  rows: PlayRows,
  participants: SheetParticipant[],
  winnerRule: WinnerRule | null,
): ScoringMode | undefined {
  // The play will be left out, and marking its winners would take quadratic time.
  if (participants.length > MAX_PARTICIPANTS) return undefined;

  const sharedResult = readSharedResult(rows);
  if (sharedResult === undefined) markNamedWinners(rows, participants);
  else for (const participant of participants) participant.isWinner = sharedResult;
  // Places and scores decide only where the sheet names no winner.
  if (!hasWinner(participants)) {
    for (const first of participants.filter(({ place }) => place === 1)) first.isWinner ??= true;
  }

  const isCoopPlay =
    sharedResult !== undefined || isCoop(findRowWith(rows, 'coop').getText('coop'));
  applyWinnerScore(findRowWith(rows, 'winnerScore'), participants, isCoopPlay);

  const statedMode = findRowWith(rows, 'scoringMode').parseCell('scoringMode', parseScoringMode);
  if (isCoopPlay) return statedMode ?? 'coop';
  if (winnerRule === null || winnerRule === 'none') return statedMode;
  return markBestScores(participants, statedMode ?? winnerRule);
}

/** Whether everyone won or lost together, or undefined if the play has no shared result. */
function readSharedResult(rows: PlayRows): boolean | undefined {
  const winnerText = findRowWith(rows, 'winners').getText('winners');
  const winnerCell = namesNobody(winnerText) ? '' : winnerText;
  const keyword = parseKeyword(winnerCell || findRowWith(rows, 'coop').getText('coop'));
  // One letter under "Winner" is more likely an initial than "W" or "L".
  if (winnerCell.length === 1) return undefined;
  if (keyword === 'won' || keyword === 'everyone') return true;
  if (keyword === 'lost' || keyword === 'game') return false;
  return winnerCell ? undefined : findRowWith(rows, 'outcome').parseCell('outcome', parseFlag);
}

function namesNobody(winnerCell: string): boolean {
  return parseKeyword(winnerCell) === 'nobody' || /^[ck]o-?op$/i.test(winnerCell);
}

function hasWinner(participants: SheetParticipant[]): boolean {
  return participants.some(({ isWinner }) => isWinner);
}

function markNamedWinners(rows: PlayRows, participants: SheetParticipant[]): void {
  // Each row of a play may repeat the same cell.
  const appliedCells = new Set<string>();
  for (const row of rows) {
    for (const column of row.listFilledColumns('winners')) {
      const cell = row.getCell(column);
      if (appliedCells.has(cell)) continue;
      appliedCells.add(cell);
      if (!applyWinnerCell(cell, participants, row.commaNameKeys))
        row.reportCell(column, 'unknown-winner');
    }
  }
}

/** False if part of `cell` fits nobody. */
function applyWinnerCell(
  cell: string,
  participants: SheetParticipant[],
  commaNameKeys: ReadonlySet<string>,
): boolean {
  if (namesNobody(cell)) return true;
  if (parseKeyword(cell) === 'tie') return markWinners(findTiedWinners(participants));
  if (participants.length === 0) {
    participants.push(...parsePlayerList(cell, { commaNameKeys }));
    return markWinners(participants);
  }
  // The whole cell is tried first, since a name or team can contain a separator: "Mum & Dad".
  if (markWinners(findWinners(cell, participants, commaNameKeys))) return true;

  const unmatched = parsePlayerList(cell, { commaNameKeys }).filter(({ name, score }) => {
    const winners = findWinners(name, participants, commaNameKeys);
    for (const winner of winners) winner.score ??= score;
    return !markWinners(winners);
  });
  return unmatched.length === 0;
}

/** One participant of that name, else a team, role or seat, else the only name that it abbreviates. */
function findWinners(
  name: string,
  participants: SheetParticipant[],
  commaNameKeys: ReadonlySet<string>,
): SheetParticipant[] {
  const nameKey = getNameKey(name);
  const namesakes = participants.filter((other) => getNameKey(other.name) === nameKey);
  const namesake = namesakes.find(({ isWinner }) => !isWinner) ?? namesakes[0];
  if (namesake) return [namesake];

  const labelKeys = [nameKey, `team ${nameKey}`, `player ${nameKey}`];
  const members = participants.filter(({ team, role, seatHeader }) =>
    [team, role, seatHeader].some((label) => label && labelKeys.includes(getNameKey(label))),
  );
  if (members.length > 0) return members;

  // An initial or a first name. Dan, whom the row may have left out, is not Daniela.
  const prefix = nameKey.length === 1 ? nameKey : `${nameKey} `;
  const abbreviated = participants.filter((other) => {
    const otherKey = getNameKey(other.name);
    if (!commaNameKeys.has(otherKey)) return otherKey.startsWith(prefix);
    const [surname = '', firstName = ''] = otherKey.split(', ');
    return `${surname} `.startsWith(prefix) || `${firstName} ${surname} `.startsWith(prefix);
  });
  return abbreviated.length === 1 ? abbreviated : [];
}

/** Both of two players; of more, those tied at the top or the bottom, unless both are tied. */
function findTiedWinners(participants: SheetParticipant[]): SheetParticipant[] {
  if (participants.length === 2) return participants;
  const scores = parseScores(participants) ?? [];
  const [tie, otherTie] = (['highest', 'lowest'] as const)
    .map((mode) => computeWinners(scores, mode))
    .map((isBest) => participants.filter((_participant, index) => isBest[index]))
    .filter((winners) => winners.length > 1);
  return tie && (!otherTie || tie.length === participants.length) ? tie : [];
}

function markWinners(winners: SheetParticipant[]): boolean {
  for (const winner of winners) winner.isWinner = true;
  return winners.length > 0;
}

function applyWinnerScore(
  row: SheetRow,
  participants: SheetParticipant[],
  isCoopPlay: boolean,
): void {
  const [column] = row.listFilledColumns('winnerScore');
  if (!column) return;
  const scorers = participants.filter(({ isWinner }) => isCoopPlay || isWinner);
  if (scorers.length === 0) row.reportCell(column);
  for (const scorer of scorers) scorer.score ??= row.getCell(column);
}

function markBestScores(
  participants: SheetParticipant[],
  mode: ScoringMode,
): ScoringMode | undefined {
  if (participants.every(({ score }) => score === undefined)) return undefined;

  const scores = parseScores(participants) ?? [];
  const winners = areAllZero(scores) || hasWinner(participants) ? [] : computeWinners(scores, mode);
  participants.forEach((participant, index) => {
    participant.isWinner ??= winners[index];
  });
  return mode;
}

/** Undefined if a score such as "1,200" or "#REF!" is unreadable, since it could be the best. */
function parseScores(participants: SheetParticipant[]): (string | null)[] | undefined {
  const scores: (string | null)[] = [];
  for (const { score = '' } of participants) {
    const result = parseScore(score);
    if (!result.ok && (/\d/.test(score) || isFormulaError(score))) return undefined;
    scores.push(result.ok ? result.value : null);
  }
  return scores;
}
