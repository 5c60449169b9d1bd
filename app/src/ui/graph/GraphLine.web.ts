import type { ComponentType } from 'react';

import { lazyComponent } from '../lazyComponent';
import type { GraphLineProps } from './GraphLine.types';

/** Copied into `public/` by Skia's `setup-skia-web`. */
const CANVASKIT_URL = '/canvaskit.wasm';

async function loadCanvasKit(): Promise<void> {
  if (!document.createElement('canvas').getContext('webgl2')) {
    throw new Error('CanvasKit requires WebGL 2, which this browser does not provide');
  }
  // LoadSkiaWeb never retries after a failed download, so it is handed a completed one.
  const response = await fetch(CANVASKIT_URL);
  if (!response.ok) throw new Error(`GET ${CANVASKIT_URL} returned status ${response.status}`);
  const { LoadSkiaWeb } = await import('@shopify/react-native-skia/lib/module/web');
  const blobUrl = URL.createObjectURL(await response.blob());
  await LoadSkiaWeb({ locateFile: () => blobUrl }).finally(() => URL.revokeObjectURL(blobUrl));
}

/** Skia reads the CanvasKit global when it is imported, so the WebAssembly has to load first. */
export const GraphLine: ComponentType<GraphLineProps> = lazyComponent(async () => {
  await loadCanvasKit();
  return (await import('./SkiaLine')).SkiaLine;
});
