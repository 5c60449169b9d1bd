import type { ComponentType } from 'react';

import { lazyComponent } from '../lazyComponent';
import type { GraphLineProps } from './GraphLine.types';

/** Skia reads the CanvasKit global when it is imported, so the WebAssembly has to load first. */
export const GraphLine: ComponentType<GraphLineProps> = lazyComponent(async () => {
  if (!document.createElement('canvas').getContext('webgl2')) {
    throw new Error('CanvasKit requires WebGL 2, which this browser does not provide');
  }
  const { LoadSkiaWeb } = await import('@shopify/react-native-skia/lib/module/web');
  await LoadSkiaWeb({ locateFile: (fileName) => `/${fileName}` });
  return (await import('./SkiaLine')).SkiaLine;
});
