import type { ScreenDefinitions } from '../../navigation/screenDefinition';
import { lazyComponent } from '../../ui/lazyComponent';
import { KeptPlaysScreen } from './KeptPlaysScreen';
import { SettingsScreen } from './SettingsScreen';

export const settingsScreens = {
  Settings: { path: '', component: SettingsScreen },
  KeptPlays: { path: 'recently-deleted', component: KeptPlaysScreen },
  Import: {
    path: 'import',
    component: lazyComponent(async () => (await import('./transfer/transferChunk')).ImportScreen),
  },
} satisfies ScreenDefinitions;
