import type { ScreenDefinitions } from '../../navigation/screenDefinition';
import { GameDetailScreen } from './detail/GameDetailScreen';
import { AddExpansionScreen, EditExpansionScreen } from './form/ExpansionFormScreens';
import { AddGameScreen, EditGameScreen } from './form/GameFormScreens';
import { CollectionScreen } from './list/CollectionScreen';
import { SuggestionsScreen } from './suggestions/SuggestionsScreen';

export const collectionScreens = {
  Collection: { path: '', component: CollectionScreen },
  Suggestions: { path: 'what-to-play', component: SuggestionsScreen },
  GameDetail: { path: 'game/:gameId', component: GameDetailScreen },
  AddGame: { path: 'add-game', component: AddGameScreen, hidesTabBar: true },
  EditGame: { path: 'game/:gameId/edit', component: EditGameScreen, hidesTabBar: true },
  AddExpansion: {
    path: 'game/:gameId/add-expansion',
    component: AddExpansionScreen,
    hidesTabBar: true,
  },
  EditExpansion: {
    path: 'expansion/:expansionId/edit',
    component: EditExpansionScreen,
    hidesTabBar: true,
  },
} satisfies ScreenDefinitions;
