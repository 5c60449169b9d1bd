import { BreeSerif_400Regular } from '@expo-google-fonts/bree-serif/400Regular';
import { FontDisplay, useFonts } from 'expo-font';

import { DISPLAY_FONT } from './theme';

/** Loads the font. Text may always render, because the browser swaps the font in. */
export function useDisplayFont(): boolean {
  useFonts({ [DISPLAY_FONT]: { uri: BreeSerif_400Regular, display: FontDisplay.SWAP } });
  return true;
}
