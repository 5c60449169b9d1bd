import { writeFile } from 'node:fs/promises';

import { Resvg } from '@resvg/resvg-js';

import appConfig from '../app.json';
import { MEEPLE_PATH } from '../src/ui/meeplePath';

const FELT_COLOR = appConfig.expo.backgroundColor;
const MEEPLE_COLOR = '#faf4e4';

const BACKGROUNDS = {
  none: '',
  square: `<rect width="100" height="100" fill="${FELT_COLOR}"/>`,
  rounded: `<rect width="100" height="100" rx="20" fill="${FELT_COLOR}"/>`,
};

interface IconDefinition {
  path: string;
  sizePixels: number;
  /** The meeple's share of the width. A masked icon needs it inside the mask's safe circle. */
  meepleScale: number;
  background: keyof typeof BACKGROUNDS;
}

const ICONS: IconDefinition[] = [
  { path: 'assets/icon.png', sizePixels: 1024, meepleScale: 0.66, background: 'square' },
  { path: 'assets/adaptive-icon.png', sizePixels: 1024, meepleScale: 0.44, background: 'none' },
  { path: 'assets/splash-icon.png', sizePixels: 1024, meepleScale: 0.8, background: 'none' },
  { path: 'public/icons/icon-512.png', sizePixels: 512, meepleScale: 0.62, background: 'square' },
  { path: 'public/icons/icon-192.png', sizePixels: 192, meepleScale: 0.66, background: 'square' },
  { path: 'public/icons/favicon.png', sizePixels: 64, meepleScale: 0.76, background: 'rounded' },
];

function renderIcon({ sizePixels, meepleScale, background }: IconDefinition): Buffer {
  const transform = `translate(50 50) scale(${meepleScale}) translate(-50 -52)`;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100">
    ${BACKGROUNDS[background]}
    <path d="${MEEPLE_PATH}" transform="${transform}" fill="${MEEPLE_COLOR}"/>
  </svg>`;
  return new Resvg(svg, { fitTo: { mode: 'width', value: sizePixels } }).render().asPng();
}

for (const icon of ICONS) {
  await writeFile(new URL(`../${icon.path}`, import.meta.url), renderIcon(icon));
}
