export interface SharedFile {
  name: string;
  mimeType: string;
  content: string | Uint8Array;
}

/** Opens the share sheet on a phone, and starts a download in a browser. */
export type ShareFile = (file: SharedFile) => Promise<void>;

/** Deletes the app's own copies of the files that it has shared. */
export type DeleteSharedFiles = () => void;
