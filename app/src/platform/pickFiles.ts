import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

import type { PickFiles } from './pickFiles.types';

// No type filter: `.bgsplay` has no registered type, and the format is told from the content.
export const pickFiles: PickFiles = async () => {
  const { assets } = await getDocumentAsync({ multiple: true, copyToCacheDirectory: true });
  return (assets ?? []).map(({ name, uri }) => {
    const file = new File(uri);
    return { name, sizeBytes: file.size, readBytes: () => readAndDelete(file) };
  });
};

/** `file` is the picker's copy in the cache, which would otherwise outlive Delete all data. */
function readAndDelete(file: File): Promise<Uint8Array> {
  return file.bytes().finally(() => file.delete());
}
