import type { ScreenDefinitions } from '../../navigation/screenDefinition';
import { PlayerDetailScreen } from './detail/PlayerDetailScreen';
import { PlayerGamesScreen } from './detail/PlayerGamesScreen';
import { AddPlayerScreen, EditPlayerScreen } from './form/PlayerFormScreens';
import { PlayersScreen } from './PlayersScreen';

export const playerScreens = {
  Players: { path: '', component: PlayersScreen },
  PlayerDetail: { path: 'player/:playerId', component: PlayerDetailScreen },
  PlayerGames: { path: 'player/:playerId/games', component: PlayerGamesScreen },
  AddPlayer: { path: 'add-player', component: AddPlayerScreen, hidesTabBar: true },
  EditPlayer: { path: 'player/:playerId/edit', component: EditPlayerScreen, hidesTabBar: true },
} satisfies ScreenDefinitions;
