import type { ScreenDefinitions } from '../../navigation/screenDefinition';
import { HobbyNumbersScreen } from './hobby/HobbyNumbersScreen';
import { OwnedGamesScreen } from './lists/OwnedGamesScreen';
import { PlayedGamesScreen } from './lists/PlayedGamesScreen';
import { StatsScreen } from './overview/StatsScreen';
import { TopWinnersScreen } from './winners/TopWinnersScreen';

export const statsScreens = {
  Stats: { path: '', component: StatsScreen },
  TopWinners: { path: 'top-winners', component: TopWinnersScreen },
  PlayedGames: { path: 'played-games/:list', component: PlayedGamesScreen },
  OwnedGames: { path: 'owned-games/:list', component: OwnedGamesScreen },
  HobbyNumbers: { path: 'hobby-numbers', component: HobbyNumbersScreen },
} satisfies ScreenDefinitions;
