import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { DeleteSharedFiles, ShareFile } from './shareFile.types';

function getSharedDirectory(): Directory {
  return new Directory(Paths.cache, 'shared');
}

export const shareFile: ShareFile = async ({ name, mimeType, content }) => {
  // The file stays in the cache: on Android the receiving app reads it after the sheet has closed.
  const file = new File(getSharedDirectory(), name);
  file.create({ intermediates: true, overwrite: true });
  file.write(content);
  await shareAsync(file.uri, { mimeType, dialogTitle: name });
};

export const deleteSharedFiles: DeleteSharedFiles = () => {
  const directory = getSharedDirectory();
  if (directory.exists) directory.delete();
};
