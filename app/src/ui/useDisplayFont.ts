import { BreeSerif_400Regular } from '@expo-google-fonts/bree-serif/400Regular';
import { useFonts } from 'expo-font';

import { DISPLAY_FONT } from './theme';

/** Loads the font, and returns whether text may render: native text is not redrawn on load. */
export function useDisplayFont(): boolean {
  const [isLoaded, error] = useFonts({ [DISPLAY_FONT]: BreeSerif_400Regular });
  return isLoaded || error !== null;
}
