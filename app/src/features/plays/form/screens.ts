import type { ScreenDefinitions } from '../../../navigation/screenDefinition';

export const playFormScreens = {} satisfies ScreenDefinitions;
