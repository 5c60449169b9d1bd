import type { DeleteSharedFiles, ShareFile } from './shareFile.types';

/** Safari reads the URL only after the user confirms the download. */
const OBJECT_URL_LIFETIME_MS = 60_000;

export const shareFile: ShareFile = ({ name, mimeType, content }) => {
  const part = typeof content === 'string' ? content : new Uint8Array(content);
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([part], { type: mimeType }));
  link.download = name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), OBJECT_URL_LIFETIME_MS);
  return Promise.resolve();
};

/** A download leaves no copy with the app. */
export const deleteSharedFiles: DeleteSharedFiles = () => undefined;
