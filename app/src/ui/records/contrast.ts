import Color from 'color';

const MIN_CONTRAST_RATIO = 4.5;
const WHITE = Color('white');

/** A synced or restored player can have any color, not only one from the palette. */
export function getReadableTextColor(backgroundColor: string): 'white' | 'black' {
  return Color(backgroundColor).contrast(WHITE) >= MIN_CONTRAST_RATIO ? 'white' : 'black';
}
