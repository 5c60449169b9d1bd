import * as z from 'zod';

import { createJsonCodec, type ScreenDefinitions } from '../../../navigation/screenDefinition';
import { EditPlayScreen } from './EditPlayScreen';
import { LogPlayScreen } from './LogPlayScreen';

export const playFormScreens = {
  LogPlay: {
    path: 'log-play',
    component: LogPlayScreen,
    codecs: { playerIds: createJsonCodec(z.array(z.string().nullable()), []) },
    hidesTabBar: true,
  },
  EditPlay: { path: 'play/:playId/edit', component: EditPlayScreen, hidesTabBar: true },
} satisfies ScreenDefinitions;
