import { compileSchema, describeValidationError, type ScoringMode } from '../../model';
import { ImportError } from '../ImportError';
import { joinNotes } from '../notes';
import type { ImportNotice } from '../notices';
import { forEachInBatches, type ProgressReporter } from '../progress';
import type { ImportSource, SourceParticipant, SourcePlay, SourceScoreSheetRow } from '../source';
import { createOccurrenceCounter, createSourceIds, getCopySourceId } from '../sourceIds';
import { type BgStatsCatalog, formatTags, readCatalog } from './bgStatsCatalog';
import { bgStatsFileSchema, type BgStatsPlay, bgStatsPlaySchema } from './bgStatsSchema';
import { formatNoteLines } from './fields';

/** Setting 0 defers to the game. Settings 9 to 14 repeat 1 to 6. */
const MODES_BY_SCORING_SETTING: Partial<Record<number, ScoringMode>> = {
  1: 'highest',
  2: 'lowest',
  3: 'none',
  4: 'coop',
  5: 'coop',
  6: 'coop',
};
const SCORING_SETTING_MODULUS = 8;
const LIST_SEPARATOR = '／';

/** Other apps also write `games` and `plays`, so one of BG Stats's own keys must be present. */
export function isBgStatsDocument({ games, plays, userInfo }: Record<string, unknown>): boolean {
  if (games === undefined || plays === undefined) return false;
  const hasGameRef = (play: unknown): boolean => play instanceof Object && 'gameRefId' in play;
  return userInfo !== undefined || (Array.isArray(plays) && plays.some(hasGameRef));
}

/** Reads a full export or a shared `.bgsplay` file, which have the same structure. */
export async function readBgStats(
  document: unknown,
  reportProgress: ProgressReporter,
): Promise<ImportSource> {
  const { data: file, error } = bgStatsFileSchema.safeParse(document);
  if (error) {
    throw new ImportError(`This BG Stats file is damaged: ${describeValidationError(error)}.`);
  }

  const notices: ImportNotice[] = [];
  const catalog = readCatalog(file, notices);
  const playSchema = compileSchema(bgStatsPlaySchema);
  const countEarlier = createOccurrenceCounter();
  const plays: SourcePlay[] = [];
  let photoCount = 0;

  await forEachInBatches(file.plays, reportProgress, (row, index) => {
    const { data: play } = playSchema.safeParse(row);
    if (!play) {
      notices.push({ kind: 'unreadable-row', subject: `Play ${index + 1}` });
      return;
    }
    // Plays that came from one BoardGameGeek entry with a quantity can share its id.
    const bggIds = createSourceIds('bgg-play', play.bggId).map((id) =>
      getCopySourceId(id, countEarlier(id)),
    );
    const sourceIds = [...createSourceIds('bgstats', play.uuid), ...bggIds];
    plays.push(convertPlay(play, sourceIds, catalog));
    photoCount += play.playImages?.length ?? 0;
  });

  const leftBehind = { Photos: String(photoCount), Challenges: String(file.challenges.length) };
  const subject = formatNoteLines(leftBehind).join(', ');
  if (subject) notices.push({ kind: 'left-behind', subject });

  return {
    games: [...catalog.games.values()],
    players: [...catalog.players.values()],
    plays,
    owner: file.userInfo ? catalog.players.get(file.userInfo.meRefId) : undefined,
    notices,
  };
}

function convertPlay(play: BgStatsPlay, sourceIds: string[], catalog: BgStatsCatalog): SourcePlay {
  const guestNames = play.playerScores.map(({ anonymousName }) => anonymousName).filter(Boolean);
  const noteLines = formatNoteLines({
    Rounds: play.rounds,
    Rating: play.rating,
    Tags: formatTags(play.tags, catalog.tags),
    Guests: guestNames.join(', '),
  });
  return {
    id: play.uuid,
    sourceIds,
    game: catalog.games.get(play.gameRefId) ?? { name: '' },
    expansions: play.expansionPlays.flatMap(({ gameRefId }) => catalog.games.get(gameRefId) ?? []),
    playedAt: play.playDate,
    sequence: Number(play.entryDate.replace(/\D/g, '')),
    durationMin: play.durationMin,
    location: catalog.locations.get(play.locationRefId),
    notes: joinNotes([play.comments, ...noteLines]),
    variant: formatList(play.board),
    scoringMode: MODES_BY_SCORING_SETTING[play.scoringSetting % SCORING_SETTING_MODULUS],
    resultIgnored: play.ignored,
    participants: convertParticipants(play, catalog),
    scoreSheet: convertScoreSheet(play, catalog),
  };
}

function convertParticipants(play: BgStatsPlay, catalog: BgStatsCatalog): SourceParticipant[] {
  return play.playerScores.map((playerScore) => ({
    player: catalog.players.get(playerScore.playerRefId) ?? null,
    score: playerScore.score,
    isWinner: playerScore.winner,
    place: playerScore.rank,
    team: play.usesTeams ? formatTeam(playerScore.team) : undefined,
    role: formatList(playerScore.role || playerScore.teamRole),
    firstPlay: playerScore.newPlayer,
    startPlayer: playerScore.startPlayer,
  }));
}

function convertScoreSheet(
  { scoresheet, playerScores }: BgStatsPlay,
  catalog: BgStatsCatalog,
): SourceScoreSheetRow[] | undefined {
  if (!scoresheet) return undefined;
  const columnKeys = playerScores.map(
    ({ metaData, playerRefId }) => metaData?.scoreUuid || catalog.players.get(playerRefId)?.id,
  );
  const rounds = scoresheet.rounds.map(({ rows }, index) => ({
    label: `Round ${index + 1}`,
    rows,
  }));
  const sections = [...rounds, ...scoresheet.groups];

  return sections.flatMap((section) => {
    const prefix = sections.length > 1 ? section.label : '';
    return section.rows.map(({ label, negative, scores }) => ({
      label: [prefix, label].filter(Boolean).join(': '),
      isNegative: negative,
      scores: columnKeys.map((key = '') => scores.get(key) ?? ''),
    }));
  });
}

/** A team is either a name or a zero-based index. */
function formatTeam(team: string): string {
  return /^\d+$/.test(team) ? `Team ${Number(team) + 1}` : team;
}

function formatList(text: string): string {
  return text.replaceAll(LIST_SEPARATOR, ', ');
}
