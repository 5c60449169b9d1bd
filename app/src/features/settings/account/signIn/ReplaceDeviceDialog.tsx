import type { LibraryState } from '@tracker/core/library';
import { groupBy, UNIT_TABLES, type UnitTable } from '@tracker/core/model';
import type { SyncEngine, SyncFailure, SyncProgress } from '@tracker/core/sync';
import { type ReactNode, useMemo, useState } from 'react';

import { useLibraryState } from '../../../../state/library';
import { Button } from '../../../../ui/controls/Button';
import { formatCount } from '../../../../ui/format';
import { Notice } from '../../../../ui/layout/Notice';
import { ConfirmDialog } from '../../../../ui/overlays/ConfirmDialog';
import { useExportBackup } from '../../transfer/useExport';
import { describeSyncFailure } from '../messages';
import { SyncProgressBar } from '../SyncProgressBar';

const UNIT_NOUNS: Record<UnitTable, string> = {
  games: 'game',
  expansions: 'expansion',
  players: 'player',
  plays: 'play',
};

interface ReplaceDeviceDialogProps {
  engine: SyncEngine;
  progress: SyncProgress | null;
  onDismiss: () => void;
}

export function ReplaceDeviceDialog({
  engine,
  progress,
  onDismiss,
}: ReplaceDeviceDialogProps): ReactNode {
  const pending = useLibraryState((state) => state.pending);
  const unsentSummary = useMemo(() => summarizePending(pending), [pending]);
  const exportBackup = useExportBackup();
  const [isExportFailed, setIsExportFailed] = useState(false);
  const [failure, setFailure] = useState<SyncFailure>();

  async function replaceDevice(): Promise<void> {
    setFailure(undefined);
    const result = await engine.replaceDevice();
    if (!result.ok) setFailure(result.error);
  }

  function cancelReplace(): void {
    engine.cancelActiveRun();
    onDismiss();
  }

  return (
    <ConfirmDialog
      title="Replace this device?"
      message="Your account's data is downloaded first, and then takes the place of everything here, including drafts and recently deleted plays."
      confirmLabel="Replace"
      isDestructive
      isConfirmDisabled={progress !== null}
      onConfirm={replaceDevice}
      onDismiss={cancelReplace}
    >
      {pending.size > 0 && (
        <Notice
          tone="warning"
          message={`Not backed up, so lost unless you export first: ${unsentSummary}.`}
        />
      )}
      {progress ? (
        <SyncProgressBar progress={progress} />
      ) : (
        <Button
          mode="outlined"
          icon="share-2"
          label="Export JSON"
          onPress={async () => setIsExportFailed(!(await exportBackup()))}
        />
      )}
      {isExportFailed && <Notice tone="error" message="Couldn't export, so no copy was saved." />}
      {failure && (
        <Notice tone="error" message={`Nothing was replaced. ${describeSyncFailure(failure)}`} />
      )}
    </ConfirmDialog>
  );
}

function summarizePending(pending: LibraryState['pending']): string {
  const marksByTable = groupBy(pending.values(), ({ table }) => table);
  return UNIT_TABLES.flatMap((table) => {
    const marks = marksByTable.get(table);
    return marks ? formatCount(marks.length, UNIT_NOUNS[table]) : [];
  }).join(', ');
}
