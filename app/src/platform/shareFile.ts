import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { ShareFile } from './shareFile.types';

export const shareFile: ShareFile = async ({ name, mimeType, content }) => {
  // The file stays in the cache: on Android the receiving app reads it after the sheet has closed.
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  file.write(content);
  await shareAsync(file.uri, { mimeType, dialogTitle: name });
};
