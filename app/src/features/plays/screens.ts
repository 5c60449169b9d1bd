import { playFilterSchema } from '@tracker/core/stats';

import { createJsonCodec, type ScreenDefinitions } from '../../navigation/screenDefinition';
import { PlayDetailScreen } from './detail/PlayDetailScreen';
import { FilteredPlaysScreen } from './history/FilteredPlaysScreen';
import { PlaysScreen } from './history/PlaysScreen';
import { SharePlayScreen } from './share/SharePlayScreen';

export const playScreens = {
  Plays: { path: '', component: PlaysScreen },
  FilteredPlays: {
    path: 'history',
    component: FilteredPlaysScreen,
    codecs: { filter: createJsonCodec(playFilterSchema, {}) },
  },
  PlayDetail: { path: 'play/:playId', component: PlayDetailScreen },
  SharePlay: { path: 'play/:playId/share', component: SharePlayScreen, hidesTabBar: true },
} satisfies ScreenDefinitions;
