import {
  DEFINITIONS,
  type PlayCount,
  type PlayerRecord,
  type TopWinners,
  type WinnerOrder,
} from '@tracker/core/stats';

import { formatCount, formatWinRate, formatWinRecord } from '../../../ui/format';
import { describeAboveExpected, explainLuck, formatDifference } from '../aboveExpectedText';

export function explainWinnerOrder(order: WinnerOrder): string {
  return order === 'above-expected'
    ? DEFINITIONS.aboveExpected
    : `${DEFINITIONS.topWinners}\n\nWin rate: ${DEFINITIONS.winRate}`;
}

interface WinnerFigure {
  value: string;
  detail: string;
  /** The number that the bar draws. */
  magnitude: number;
  plays: PlayCount;
  explanation?: string;
}

export type WinnerItem =
  | ({ kind: 'ranked'; playerId: string; fraction: number } & WinnerFigure)
  | { kind: 'unranked'; playerId: string; value: string; plays: PlayCount; isFirst: boolean };

/** The rows of Top winners: at most `limit` ranked players, then at most `limit` of the others. */
export function listWinnerItems(
  { ranked, notEnoughPlays }: TopWinners,
  order: WinnerOrder,
  limit = Infinity,
): WinnerItem[] {
  const figures = ranked
    .slice(0, limit)
    .map((record) => ({ playerId: record.playerId, ...getWinnerFigure(record, order) }));
  const maxMagnitude = figures.reduce(
    (max, { magnitude }) => Math.max(max, Math.abs(magnitude)),
    1,
  );
  const fullMagnitude = order === 'rate' ? 100 : maxMagnitude;

  return [
    ...figures.map((figure): WinnerItem => ({
      kind: 'ranked',
      fraction: Math.abs(figure.magnitude) / fullMagnitude,
      ...figure,
    })),
    ...notEnoughPlays
      .slice(0, limit)
      .map(({ playerId, overall, competitive }, index): WinnerItem => {
        const record = order === 'above-expected' ? competitive : overall;
        return {
          kind: 'unranked',
          playerId,
          value: formatWinRecord(record),
          plays: record.plays,
          isFirst: index === 0,
        };
      }),
  ];
}

function getWinnerFigure(record: PlayerRecord, order: WinnerOrder): WinnerFigure {
  const { wins, plays, winPercent } = record.overall;
  const winRate = formatWinRate(wins.count, plays.count);
  const difference = record.aboveExpected?.difference ?? 0;
  switch (order) {
    case 'wins':
      return {
        value: formatCount(wins.count, 'win'),
        detail: `${winRate} of ${formatCount(plays.count, 'play')}`,
        magnitude: wins.count,
        plays: wins,
      };
    case 'rate':
      return {
        value: winRate,
        detail: formatWinRecord(record.overall),
        magnitude: winPercent ?? 0,
        plays,
      };
    case 'above-expected':
      return {
        value: formatDifference(difference),
        detail: describeAboveExpected(record),
        magnitude: difference,
        plays: record.competitive.plays,
        explanation: explainLuck(record),
      };
  }
}
