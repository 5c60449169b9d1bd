import type { ImportFile } from '@tracker/core/transfer';

/** Opens the system's file chooser. Resolves to an empty list if the user cancels. */
export type PickFiles = () => Promise<ImportFile[]>;
