/** Each statistic as its definition reads, with no index and no regard for speed. */

import type { LibraryView } from '../../src/library';
import type { Game, Participant, Play } from '../../src/model';
import { foldText, sortByName } from '../../src/rules';
import type { StatsFilter } from '../../src/stats';

type Plays = readonly Play[];

export function sumValues(values: number[]) {
  return values.reduce((sum, value) => sum + value, 0);
}

/** Sorts by each of `getKeys` in turn, descending; ties keep their order. */
export function sortDescending<Item>(items: Item[], ...getKeys: ((item: Item) => number)[]) {
  return getKeys.reduceRight(
    (sorted, getKey) => sorted.sort((left, right) => getKey(right) - getKey(left)),
    [...items],
  );
}

export function computeMedian(values: number[]) {
  const sorted = sortDescending(values, (value) => value);
  while (sorted.length > 2) {
    sorted.shift();
    sorted.pop();
  }
  return sumValues(sorted) / sorted.length;
}

export function getLocalDate({ playedAt }: Play) {
  const date = new Date(playedAt);
  return new Date(date.getTime() - date.getTimezoneOffset() * 60_000).toISOString().slice(0, 10);
}

export function findSeat(play: Play, playerId: string) {
  return play.participants.find((seat) => seat.playerId === playerId);
}

export function listWinners(play: Play) {
  return play.participants.filter((seat) => seat.isWinner);
}

export function isCompetitive(play: Play) {
  return (
    !play.resultIgnored &&
    play.scoringMode !== 'coop' &&
    play.participants.length >= 2 &&
    listWinners(play).length > 0
  );
}

export function selectPlays(view: LibraryView, filter: StatsFilter) {
  const { from = '0000', to = '9999', playerIds = [], location, tableSize } = filter;
  return view.plays
    .filter((play) => getLocalDate(play) >= from && getLocalDate(play) <= to)
    .filter((play) => playerIds.every((id) => findSeat(play, view.getPlayer(id).id)))
    .filter((play) => !location || foldText(play.location ?? '') === foldText(location))
    .filter((play) => !tableSize || play.participants.length === tableSize);
}

/** `[key, count]` pairs, in order of first occurrence. */
export function countBy(plays: Plays, getKey: (play: Play) => string): [string, number][] {
  const keys = plays.map(getKey);
  return [...new Set(keys)].map((key) => [key, keys.filter((other) => other === key).length]);
}

export function rankGames(plays: Plays) {
  return sortDescending(
    countBy(plays, (play) => play.gameId),
    ([, count]) => count,
  );
}

export function computeHIndex(plays: Plays) {
  const counts = rankGames(plays).map(([, count]) => count);
  let hIndex = 0;
  while (counts.filter((count) => count > hIndex).length > hIndex) hIndex++;
  return hIndex;
}

export function isNewToMe({ plays, me }: LibraryView, play: Play) {
  const gamePlays = plays.filter(({ gameId }) => gameId === play.gameId);
  if (!me) return gamePlays.at(-1) === play;
  const myPlays = gamePlays.filter((other) => findSeat(other, me.id));
  return myPlays.at(-1) === play && findSeat(play, me.id)?.firstPlay;
}

export function countWins(plays: Plays, playerId: string) {
  const counted = plays.filter((play) => !play.resultIgnored && findSeat(play, playerId));
  const won = counted.filter((play) => findSeat(play, playerId)?.isWinner);
  return { playCount: counted.length, winCount: won.length };
}

export function computeRate({ winCount, playCount }: { winCount: number; playCount: number }) {
  return playCount === 0 ? 0 : winCount / playCount;
}

/** In twelfths of a win, which are whole numbers at tables of up to four. */
export function computeExpectedTwelfths(plays: Plays, playerId: string) {
  const ownPlays = plays.filter((play) => isCompetitive(play) && findSeat(play, playerId));
  return sumValues(
    ownPlays.map((play) => (12 * listWinners(play).length) / play.participants.length),
  );
}

/** The record of each player in `plays`, by name. */
export function listRecords(view: LibraryView, plays: Plays) {
  return sortByName(view.players.values())
    .filter(({ id }) => plays.some((play) => findSeat(play, id)))
    .map(({ id }) => ({ playerId: id, ...countWins(plays, id) }));
}

export function computeStreakLengths(plays: Plays, playerId: string) {
  const lengths = plays
    .filter((play) => isCompetitive(play) && findSeat(play, playerId))
    .map((play) => (findSeat(play, playerId)?.isWinner ? 'W' : 'L'))
    .join('')
    .split('L')
    .map(({ length }) => (length >= 2 ? length : 0));
  return { current: lengths[0], longest: Math.max(...lengths) };
}

export function countDefeats(plays: Plays, winnerId: string, loserId: string) {
  return plays
    .filter(isCompetitive)
    .filter((play) => findSeat(play, winnerId)?.isWinner === true)
    .filter((play) => findSeat(play, loserId)?.isWinner === false).length;
}

function listHundredths(seats: Participant[]) {
  return seats.flatMap(({ score }) => (score === null ? [] : 100 * Number(score)));
}

export function computeScoreFigures(plays: Plays, { scoringMode }: Game) {
  const pickBest = scoringMode === 'highest' ? Math.max : Math.min;
  const formatScore = (hundredths: number) => String(Math.round(hundredths) / 100);
  const scoredPlays = plays
    .filter((play) => !play.resultIgnored && play.scoringMode === scoringMode)
    .filter((play) => play.scoringMode === 'highest' || play.scoringMode === 'lowest');
  const scores = scoredPlays.flatMap((play) => listHundredths(play.participants));
  const winningScores = scoredPlays
    .map((play) => pickBest(...listHundredths(listWinners(play))))
    .filter(Number.isFinite);
  if (scores.length === 0) return {};
  return {
    average: formatScore(sumValues(scores) / scores.length),
    best: formatScore(pickBest(...scores)),
    winning: winningScores.length < 3 ? undefined : formatScore(computeMedian(winningScores)),
  };
}

/** The plays with a seat that matches, and those in which such a seat won. */
export function countSeatWins(plays: Plays, isMatch: (seat: Participant) => boolean) {
  return {
    playCount: plays.filter((play) => play.participants.some(isMatch)).length,
    winCount: plays.filter((play) => listWinners(play).some(isMatch)).length,
  };
}
