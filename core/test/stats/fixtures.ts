import { LibraryView } from '../../src/library';
import type { Game, Player } from '../../src/model';
import {
  computeGameBreakdown,
  computeGameHighlights,
  computePlayerBreakdown,
  computePlayerHighlights,
} from '../../src/stats';
import { buildGame, buildPlay, buildPlayer, type TestRecords } from '../support';

export const TODAY = '2024-06-15';

export const ana = buildPlayer('Ana');
export const ben = buildPlayer('Ben');
export const cleo = buildPlayer('Cleo');
export const dan = buildPlayer('Dan');

export const riverTrade = buildGame('River Trade');
export const orleans = buildGame('Orléans');

const FIRST_PLAY_MS = Date.parse('2024-01-01T12:00:00Z');
const MINUTE_MS = 60_000;

export interface PlayOutline {
  game: Game;
  seats: object[];
  fields?: object;
}

export function createSeat(player: Player | null, fields = {}) {
  return { playerId: player?.id ?? null, ...fields };
}

/** A play of `game` won by the first of `players`; null is a guest. */
export function outlineWin(
  players: (Player | null)[],
  fields = {},
  game = riverTrade,
): PlayOutline {
  const seats = players.map((player, index) => createSeat(player, { isWinner: index === 0 }));
  return { game, seats, fields };
}

/** A play of `game` with these scores for Ana, Ben and Cleo, won by Ana. */
export function outlineScores(
  scores: (string | null)[],
  fields = {},
  game = riverTrade,
): PlayOutline {
  const seats = [ana, ben, cleo]
    .slice(0, scores.length)
    .map((player, index) => createSeat(player, { score: scores[index], isWinner: index === 0 }));
  return { game, seats, fields };
}

export function repeatPlay(count: number, outline: PlayOutline) {
  return new Array<PlayOutline>(count).fill(outline);
}

/** One game for each of `playCounts`, played that many times. */
export function outlinePlayCounts(playCounts: number[]) {
  return playCounts.flatMap((count, index) =>
    repeatPlay(count, outlineWin([ana], {}, buildGame(`Game ${index}`))),
  );
}

function mapById<Item extends { id: string }>(items: Item[] = []) {
  return new Map(items.map((item) => [item.id, item]));
}

/** A library of `outlines`, oldest first and a minute apart unless they set `playedAt`. */
export function createView(outlines: PlayOutline[], records: TestRecords = {}) {
  const plays = outlines.map(({ game, seats, fields }, index) => {
    const playedAt = new Date(FIRST_PLAY_MS + index * MINUTE_MS).toISOString();
    return buildPlay(`play ${index}`, game, seats, { playedAt, ...fields });
  });
  return LibraryView.create({
    games: mapById([...outlines.map(({ game }) => game), ...(records.games ?? [])]),
    players: mapById([ana, ben, cleo, dan, ...(records.players ?? [])]),
    expansions: mapById(records.expansions),
    plays: mapById(plays),
  });
}

export function computeGameStats(view: LibraryView, gameId: string) {
  return { ...computeGameHighlights(view, gameId), ...computeGameBreakdown(view, gameId) };
}

export function computePlayerStats(view: LibraryView, playerId: string) {
  return { ...computePlayerHighlights(view, playerId), ...computePlayerBreakdown(view, playerId) };
}
