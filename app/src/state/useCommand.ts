import { StorageWriteError, type Transaction } from '@tracker/core/library';
import { useCallback } from 'react';

import { useSnackbar } from '../ui/overlays/Snackbar';
import { useLibrary } from './library';

export const WRITE_FAILED_MESSAGE =
  "Couldn't save. This device's storage may be full: free some space and try again.";

export type RunCommand = (command: (transaction: Transaction) => unknown) => Promise<boolean>;

/** Runs a command in a transaction. A failure is shown to the user and resolves to false. */
export function useCommand(): RunCommand {
  const library = useLibrary();
  const showSnackbar = useSnackbar();

  return useCallback(
    async (command) => {
      try {
        await library.transact(command);
        return true;
      } catch (error) {
        showSnackbar(
          error instanceof StorageWriteError
            ? WRITE_FAILED_MESSAGE
            : `Couldn't save, and nothing was changed. ${String(error)}`,
        );
        return false;
      }
    },
    [library, showSnackbar],
  );
}
