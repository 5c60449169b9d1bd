import type { ImportFile } from '@tracker/core/transfer';
import { MAX_FILE_BYTES } from '@tracker/core/transfer/backup';
import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

import type { PickFiles } from './pickFiles.types';

// No type filter: `.bgsplay` has no registered type, and the format is told from the content.
export const pickFiles: PickFiles = async () => {
  const { assets } = await getDocumentAsync({ multiple: true, copyToCacheDirectory: true });
  return (assets ?? []).map(({ name, uri }) => createImportFile(name, new File(uri)));
};

/**
 * `copy` would outlive Delete all data, so it is deleted once read, or at once if it is too large
 * for an import to read.
 */
function createImportFile(name: string, copy: File): ImportFile {
  const sizeBytes = copy.size;
  if (sizeBytes > MAX_FILE_BYTES) copy.delete();
  return { name, sizeBytes, readBytes: () => copy.bytes().finally(() => copy.delete()) };
}
