import type { ScreenDefinitions } from '../../navigation/screenDefinition';
import { KeptPlaysScreen } from './KeptPlaysScreen';
import { SettingsScreen } from './SettingsScreen';

export const settingsScreens = {
  Settings: { path: '', component: SettingsScreen },
  KeptPlays: { path: 'recently-deleted', component: KeptPlaysScreen },
} satisfies ScreenDefinitions;
