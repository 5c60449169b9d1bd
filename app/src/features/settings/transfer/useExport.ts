import type { LibraryView } from '@tracker/core/library';
import { getCalendarDate } from '@tracker/core/rules';
import { MAX_FILE_BYTES, MAX_FILE_MEGABYTES, serializeBackup } from '@tracker/core/transfer/backup';

import { shareFile } from '../../../platform/shareFile';
import type { SharedFile } from '../../../platform/shareFile.types';
import { useLibrary } from '../../../state/library';
import { useServices } from '../../../state/services';
import { useSnackbar } from '../../../ui/overlays/Snackbar';
import { createTimeSlicedReporter } from './timeSlicing';

/** A failure is shown to the user and resolves to false. */
type RunExport = () => Promise<boolean>;

/** Needs neither navigation nor a lazy chunk, so it still works when a screen has crashed. */
export function useExportBackup(): RunExport {
  const showSnackbar = useSnackbar();
  return useExport((view, nowMs) => {
    const content = new TextEncoder().encode(serializeBackup(view, nowMs));
    if (content.length > MAX_FILE_BYTES) {
      showSnackbar(
        `This backup is over the ${MAX_FILE_MEGABYTES} MB that Import can read. Back up to an account as well.`,
      );
    }
    return {
      name: `board-game-backup-${getCalendarDate(nowMs)}.json`,
      mimeType: 'application/json',
      content,
    };
  });
}

/** `onProgress` receives the completed fraction, and null once the file is built. */
export function useExportCsv(onProgress: (fraction: number | null) => void): RunExport {
  return useExport(async (view, nowMs) => {
    const { exportPlaysCsv } = await import('./transferChunk');
    const reportProgress = createTimeSlicedReporter(onProgress);
    return {
      name: `board-game-plays-${getCalendarDate(nowMs)}.csv`,
      mimeType: 'text/csv',
      content: await exportPlaysCsv(view, reportProgress).finally(() => onProgress(null)),
    };
  });
}

function useExport(
  createFile: (view: LibraryView, nowMs: number) => SharedFile | Promise<SharedFile>,
): RunExport {
  const library = useLibrary();
  const { clock } = useServices();
  const showSnackbar = useSnackbar();
  return async () => {
    try {
      await shareFile(await createFile(library.getView(), clock.now()));
      return true;
    } catch (error) {
      showSnackbar(`Couldn't export. ${String(error)}`);
      return false;
    }
  };
}
