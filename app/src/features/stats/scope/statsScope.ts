import { calendarDateSchema } from '@tracker/core/model';
import { getPresetRange, isRangeOrdered, PRESET_PERIODS } from '@tracker/core/rules';
import {
  playFilterSchema,
  type StatsFilter,
  WINNER_ORDERS,
  type WinnerOrder,
} from '@tracker/core/stats';
import * as z from 'zod';

import type { StatsParams } from '../../../navigation/params';

const PERIODS = [...PRESET_PERIODS, 'custom'] as const;
export type Period = (typeof PERIODS)[number];

const PLAYER_ID_SEPARATOR = ',';

/** A URL can be edited by hand, so an invalid parameter reads as absent. */
const paramsSchema = z.object({
  period: z.enum(PERIODS).catch('all-time'),
  from: calendarDateSchema.optional().catch(undefined),
  to: calendarDateSchema.optional().catch(undefined),
  players: z.string().catch(''),
  location: z.string().min(1).optional().catch(undefined),
  tableSize: playFilterSchema.shape.tableSize.catch(undefined),
  winners: z.enum(WINNER_ORDERS).catch('wins'),
});

/** What the statistics screens are showing. It lives in the route, so it survives a reload. */
export interface StatsScope {
  period: Period;
  filter: StatsFilter;
  winnerOrder: WinnerOrder;
  today: string;
}

export function parseStatsScope(params: StatsParams | undefined, today: string): StatsScope {
  const { period, from, to, players, location, tableSize, winners } = paramsSchema.parse(
    params ?? {},
  );
  const range = period === 'custom' ? { from, to } : getPresetRange(period, today);
  if (!isRangeOrdered(range)) return parseStatsScope({ ...params, period: 'all-time' }, today);

  const playerIds = players === '' ? undefined : players.split(PLAYER_ID_SEPARATOR);
  return {
    period,
    filter: { ...range, playerIds, location, tableSize },
    winnerOrder: winners,
    today,
  };
}

export function serializePlayerIds(playerIds: readonly string[]): string | undefined {
  return playerIds.length === 0 ? undefined : playerIds.join(PLAYER_ID_SEPARATOR);
}
