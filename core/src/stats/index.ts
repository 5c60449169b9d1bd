export {
  COLLECTION_SORTS,
  type CollectionCounts,
  type CollectionSort,
  type GameSummary,
  listCollection,
  listLongestUnplayed,
  listNeverPlayed,
} from './collection';
export * from './definitions';
export { type PlayCount, roundToTenth, type WinRecord } from './figures';
export * from './filterLabels';
export { findLatestPlayYear, listLocations, listPlayYears, listTableSizes } from './filterOptions';
export * from './gameStats';
export { type GameCount, listPlayedGames, type PlayTime } from './gameTallies';
export * from './hobby';
export * from './milestones';
export { getMonthFilter, type MonthCount, type MonthlySeries } from './monthlySeries';
export { computeHeadToHead, type HeadToHead, type Opponent } from './opponents';
export * from './overview';
export {
  type AboveExpected,
  type LuckVerdict,
  MIN_CONCLUSIVE_PLAY_COUNT,
  type PlayerRecord,
} from './playerRecords';
export * from './playerStats';
export { type PlayFilter, playFilterSchema } from './playFilter';
export type { RoleRecord } from './roleRecords';
export * from './roster';
export type { RecordScore, ScoreFigure } from './scoreStats';
export { filterPlays } from './selection';
export type { Streaks } from './streaks';
export * from './suggestions';
export { rankWinners, type TopWinners, WINNER_ORDERS, type WinnerOrder } from './topWinners';
export * from './yearInReview';
