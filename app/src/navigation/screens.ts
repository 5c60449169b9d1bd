import { collectionScreens } from '../features/collection/screens';
import { playerScreens } from '../features/players/screens';
import { playFormScreens } from '../features/plays/form/screens';
import { playScreens } from '../features/plays/screens';
import { settingsScreens } from '../features/settings/screens';
import { statsScreens } from '../features/stats/screens';
import { yearInReviewScreens } from '../features/stats/yearInReview/screens';

export const SCREENS = {
  ...playScreens,
  ...playFormScreens,
  ...collectionScreens,
  ...playerScreens,
  ...statsScreens,
  ...yearInReviewScreens,
  ...settingsScreens,
};
