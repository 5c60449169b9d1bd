import type { RefObject } from 'react';
import type { View } from 'react-native';

import { shareFile } from '../../platform/shareFile';

/** Captures the view as a PNG and shares it as `baseName`.png. */
export async function sharePicture(
  viewRef: RefObject<View | null>,
  baseName: string,
): Promise<void> {
  // Imported on demand, because its browser build includes a 200 KB renderer.
  const { captureRef } = await import('react-native-view-shot');
  const base64 = await captureRef(viewRef, { format: 'png', result: 'base64' });
  const content = Uint8Array.from(atob(base64), (character) => character.charCodeAt(0));
  await shareFile({ name: `${baseName}.png`, mimeType: 'image/png', content });
}
