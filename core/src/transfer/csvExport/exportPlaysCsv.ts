import { formatISO9075 } from 'date-fns/formatISO9075';
import Papa from 'papaparse';

import type { LibraryView, ResolvedPlay } from '../../library';
import { computeRanks, SCORING_MODE_LABELS } from '../../rules';
import { memoize } from '../memoize';
import { forEachInBatches, type ProgressReporter } from '../progress';
import {
  EXPORT_COLUMNS,
  type ExportHeader,
  formatExportedList,
  FORMULA_PATTERN,
} from '../spreadsheet/exportFormat';

/** Only strings are escaped as formulas, so a negative score is passed as a number. */
type ExportValue = string | number | null;
type ExportRow = Record<ExportHeader, ExportValue>;

/** Without it, Excel reads the file in the system's legacy encoding. */
const BYTE_ORDER_MARK = '\uFEFF';
const NEWLINE = '\r\n';
const HEADERS = EXPORT_COLUMNS.map(([header]) => header);

/** Every play, oldest first, with a row for each participant. */
export async function exportPlaysCsv(
  view: LibraryView,
  reportProgress: ProgressReporter,
): Promise<string> {
  // Most values recur, and escaping one takes several searches.
  const formatCell = memoize((value: ExportValue) =>
    Papa.unparse([[value]], { escapeFormulae: FORMULA_PATTERN }),
  );
  const lines = [Papa.unparse([HEADERS])];
  await forEachInBatches([...view.plays].reverse(), reportProgress, (play) => {
    for (const row of listPlayRows(view, play)) {
      lines.push(HEADERS.map((header) => formatCell(row[header])).join(','));
    }
  });
  return BYTE_ORDER_MARK + lines.join(NEWLINE) + NEWLINE;
}

function listPlayRows(view: LibraryView, play: ResolvedPlay): ExportRow[] {
  const scores = play.participants.map(({ score }) => score);
  const ranks = computeRanks(scores, play.scoringMode);
  const isUndecided = play.scoringMode === 'coop' && play.coopResult === null;
  const [day = '', time = ''] = formatISO9075(play.playedAtMs).split(' ');
  const playCells = {
    Date: day,
    Time: time.slice(0, 'HH:mm'.length),
    Game: view.getGame(play.gameId).name,
    'Scoring mode': SCORING_MODE_LABELS[play.scoringMode],
    "Don't count the result": formatFlag(play.resultIgnored),
    Expansions: formatExportedList(view.getPlayExpansions(play).map(({ name }) => name)),
    Variant: play.variant,
    'Duration (min)': play.durationMin,
    Location: play.location,
    Notes: play.notes,
    'Played at (UTC)': play.playedAt,
    'Play ID': play.id,
    'Game ID': play.gameId,
  };
  return play.participants.map((participant, index) => ({
    Player: participant.playerId === null ? 'Guest' : view.getPlayer(participant.playerId).name,
    Score: participant.score === null ? null : Number(participant.score),
    Rank: ranks[index] ?? null,
    Winner: isUndecided ? null : formatFlag(participant.isWinner),
    Place: participant.place,
    Team: participant.team,
    Role: participant.role,
    'First time': formatFlag(participant.firstPlay),
    'Start player': formatFlag(participant.startPlayer),
    'Score sheet': formatScoreParts(play, index),
    'Player ID': participant.playerId,
    ...playCells,
  }));
}

function formatFlag(value: boolean): string {
  return value ? 'Yes' : 'No';
}

function formatScoreParts({ scoreSheet }: ResolvedPlay, participantIndex: number): string {
  const parts = (scoreSheet ?? []).map(({ label, scores }) =>
    `${label}: ${scores[participantIndex] ?? ''}`.trim(),
  );
  return formatExportedList(parts);
}
