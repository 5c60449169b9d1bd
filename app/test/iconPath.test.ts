import { Resvg } from '@resvg/resvg-js';

import { createIconPath } from '../src/ui/iconPath';
import { ICONS } from '../src/ui/icons';

/** Overlapping strokes are antialiased once in a single path, and twice as separate shapes. */
const MAX_CHANNEL_DIFFERENCE = 128;

function renderPixels(shapes) {
  const elements = shapes.map(([tag, attributes]) => {
    const pairs = Object.entries(attributes).map(([name, value]) => `${name}="${value}"`);
    return `<${tag} ${pairs.join(' ')} />`;
  });
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="48" height="48" viewBox="0 0 24 24" fill="none"
    stroke="black" stroke-width="2" stroke-linecap="round" stroke-linejoin="round">${elements.join('')}</svg>`;
  return [...new Resvg(svg, { font: { loadSystemFonts: false } }).render().pixels];
}

test('every icon looks the same as one path as it does as separate shapes', () => {
  const distortedIcons = Object.entries(ICONS).filter(([, icon]) => {
    const expectedPixels = renderPixels(icon.node);
    const pixels = renderPixels([['path', { d: createIconPath(icon) }]]);
    return pixels.some(
      (channel, index) => Math.abs(channel - expectedPixels[index]) > MAX_CHANNEL_DIFFERENCE,
    );
  });

  expect(distortedIcons.map(([name]) => name)).toEqual([]);
});
