import type { ScreenDefinitions } from '../../navigation/screenDefinition';
import { AddExpansionScreen, EditExpansionScreen } from './form/ExpansionFormScreens';
import { AddGameScreen, EditGameScreen } from './form/GameFormScreens';

export const collectionScreens = {
  Collection: { path: '', component: (): null => null },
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
