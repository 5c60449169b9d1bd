import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NewPlayOptions } from '@tracker/core/playForm';
import type { PlayFilter } from '@tracker/core/stats';

/** The period, group and order of Top winners, as query string values. */
export type StatsParams = Partial<
  Record<'period' | 'from' | 'to' | 'players' | 'location' | 'tableSize' | 'winners', string>
>;

/** Every tab's stack has the same screens, so following a link never switches tabs. */
export type StackParams = {
  Plays: undefined;
  /** The plays behind a figure; `title` names the figure. */
  FilteredPlays: { title: string; filter: PlayFilter };
  PlayDetail: { playId: string; isJustSaved?: boolean };
  LogPlay: (NewPlayOptions & { draftId?: string }) | undefined;
  EditPlay: { playId: string };
  SharePlay: { playId: string };

  Collection: undefined;
  Suggestions: undefined;
  GameDetail: { gameId: string };
  AddGame: { next?: 'log-play' } | undefined;
  EditGame: { gameId: string };
  AddExpansion: { gameId: string };
  EditExpansion: { expansionId: string };
  MergeGame: { gameId: string };

  Players: undefined;
  PlayerDetail: { playerId: string };
  PlayerGames: { playerId: string };
  AddPlayer: undefined;
  EditPlayer: { playerId: string };
  MergePlayer: { playerId: string };

  Stats: StatsParams | undefined;
  TopWinners: StatsParams | undefined;
  PlayedGames: StatsParams & { list: 'all' | 'new-to-me' | 'h-index' | `at-least-${number}` };
  OwnedGames: { list: 'all' | 'never-played' | 'longest-unplayed' };
  HobbyNumbers: StatsParams | undefined;
  YearInReview: { year: number };

  Settings: undefined;
  SignIn: undefined;
  Import: undefined;
  Duplicates: undefined;
  KeptPlays: undefined;
};

export type ScreenName = keyof StackParams;
export type RootScreenName = 'Plays' | 'Collection' | 'Players' | 'Stats' | 'Settings';
export type TabParams = Record<`${RootScreenName}Tab`, NavigatorScreenParams<StackParams>>;
