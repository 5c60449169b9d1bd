import type { ImportFile } from '@tracker/core/transfer';

/** Opens the system's file chooser. Resolves to an empty list if the user cancels. */
export type PickFiles = () => Promise<ImportFile[]>;

export interface SharedFile {
  name: string;
  mimeType: string;
  content: string | Uint8Array;
}

/** Opens the share sheet on a phone, and starts a download in a browser. */
export type ShareFile = (file: SharedFile) => Promise<void>;
