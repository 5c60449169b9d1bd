import type { ImportFile } from '@tracker/core/transfer';

import { useOpenScreen } from '../../../navigation/hooks';
import { pickFiles } from '../../../platform/pickFiles';
import { useSnackbar } from '../../../ui/overlays/Snackbar';
import { usePickedFiles } from './pickedFiles';

/** Returns a function that opens the file chooser. `onPick` is not called if the user cancels. */
export function useFileChooser(onPick: (files: ImportFile[]) => void): () => Promise<void> {
  const showSnackbar = useSnackbar();
  return async () => {
    try {
      const files = await pickFiles();
      if (files.length > 0) onPick(files);
    } catch (error) {
      showSnackbar(`Couldn't open the file. ${String(error)}`);
    }
  };
}

/** Returns a function that opens the file chooser, and then the Import screen. */
export function useStartImport(): () => Promise<void> {
  const [, setPickedFiles] = usePickedFiles();
  const openScreen = useOpenScreen();
  return useFileChooser((files) => {
    setPickedFiles(files);
    openScreen('Import');
  });
}
