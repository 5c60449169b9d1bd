import type { ScreenDefinitions } from '../../navigation/screenDefinition';

export const playerScreens = {
  Players: { path: '', component: (): null => null },
} satisfies ScreenDefinitions;
