import { getDocumentAsync } from 'expo-document-picker';

import type { PickFiles } from './pickFiles.types';

export const pickFiles: PickFiles = async () => {
  const { assets } = await getDocumentAsync({ multiple: true, base64: false });
  return (assets ?? [])
    .flatMap(({ file }) => file ?? [])
    .map((file) => ({
      name: file.name,
      sizeBytes: file.size,
      readBytes: async () => new Uint8Array(await file.arrayBuffer()),
    }));
};
