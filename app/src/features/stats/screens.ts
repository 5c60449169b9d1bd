import type { ScreenDefinitions } from '../../navigation/screenDefinition';

export const statsScreens = {
  Stats: { path: '', component: (): null => null },
} satisfies ScreenDefinitions;
