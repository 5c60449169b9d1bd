import type { ScreenDefinitions } from '../../../navigation/screenDefinition';
import { YearInReviewScreen } from './YearInReviewScreen';

export const yearInReviewScreens = {
  YearInReview: {
    path: 'year-in-review/:year',
    component: YearInReviewScreen,
    codecs: { year: { parse: Number, stringify: String } },
    hidesTabBar: true,
  },
} satisfies ScreenDefinitions;
