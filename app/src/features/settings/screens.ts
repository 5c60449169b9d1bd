import type { ScreenDefinitions } from '../../navigation/screenDefinition';
import { lazyComponent } from '../../ui/lazyComponent';
import { SignInScreen } from './account/signIn/SignInScreen';
import { KeptPlaysScreen } from './KeptPlaysScreen';
import { DuplicatesScreen } from './merge/DuplicatesScreen';
import { MergeGameScreen, MergePlayerScreen } from './merge/MergeScreen';
import { SettingsScreen } from './SettingsScreen';

export const settingsScreens = {
  Settings: { path: '', component: SettingsScreen },
  SignIn: { path: 'sign-in', component: SignInScreen, hidesTabBar: true },
  KeptPlays: { path: 'recently-deleted', component: KeptPlaysScreen },
  Import: {
    path: 'import',
    component: lazyComponent(async () => (await import('./transfer/transferChunk')).ImportScreen),
  },
  Duplicates: { path: 'duplicates', component: DuplicatesScreen },
  MergeGame: { path: 'game/:gameId/merge', component: MergeGameScreen },
  MergePlayer: { path: 'player/:playerId/merge', component: MergePlayerScreen },
} satisfies ScreenDefinitions;
