import type { ScreenDefinitions } from '../../navigation/screenDefinition';

export const collectionScreens = {
  Collection: { path: '', component: (): null => null },
} satisfies ScreenDefinitions;
