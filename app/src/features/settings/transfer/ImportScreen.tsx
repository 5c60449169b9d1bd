import { useIsFocused } from '@react-navigation/native';
import {
  type ImportFile,
  type ImportInput,
  type ImportReceipt,
  type ProgressReporter,
  readFiles,
} from '@tracker/core/transfer';
import { type ReactNode, useCallback, useEffect, useState } from 'react';

import { Button } from '../../../ui/controls/Button';
import { EmptyState } from '../../../ui/layout/EmptyState';
import { Notice } from '../../../ui/layout/Notice';
import { Screen } from '../../../ui/layout/Screen';
import { useSyncSuspension } from '../account/useSyncSuspension';
import { RefusedFileNotices } from './FileSummary';
import { ImportPreview } from './ImportPreview';
import { ImportProgress } from './ImportProgress';
import { ImportResult } from './ImportResult';
import { describeImportError } from './importText';
import { usePickedFiles } from './pickedFiles';
import { useFileChooser } from './useFileChooser';
import { useProgressTask } from './useProgressTask';

export function ImportScreen(): ReactNode {
  const [pickedFiles, setPickedFiles] = usePickedFiles();
  const [files, setFiles] = useState<ImportFile[]>(pickedFiles);
  useEffect(() => setPickedFiles([]), [setPickedFiles]);

  const chooseFiles = useFileChooser(setFiles);
  const {
    value: input,
    error,
    progress,
  } = useProgressTask(
    useCallback((reportProgress: ProgressReporter) => readFiles(files, reportProgress), [files]),
  );

  if (progress !== null && files.length > 0) {
    return (
      <Screen title="Import">
        <ImportProgress label="Reading" fraction={progress} />
      </Screen>
    );
  }
  if (!error && input && input.acceptedFiles.length > 0) return <ImportSteps input={input} />;

  return (
    <Screen title="Import">
      {error ? (
        <Notice tone="error" message={describeImportError(error)} />
      ) : (
        <RefusedFileNotices files={input?.refusedFiles ?? []} />
      )}
      <EmptyState
        title={files.length > 0 ? 'Nothing was changed' : 'Bring your history'}
        message="Choose a backup from this app, a BG Stats export, BoardGameGeek plays or collection files, or your own CSV or Excel sheet."
      >
        <Button mode="contained" icon="download" label="Import" onPress={chooseFiles} />
      </EmptyState>
    </Screen>
  );
}

/**
 * Undo leaves no tombstones, so it is only safe while nothing imported has synced. Sync is
 * suspended while the screen has focus, and leaving it after confirming withdraws Undo.
 */
function ImportSteps({ input }: { input: ImportInput }): ReactNode {
  const isFocused = useIsFocused();
  const [receipt, setReceipt] = useState<ImportReceipt>();
  const [canUndo, setCanUndo] = useState(false);
  if (canUndo && !isFocused) setCanUndo(false);

  return (
    <>
      {isFocused && <SyncSuspension />}
      {receipt ? (
        <ImportResult receipt={receipt} canUndo={canUndo} />
      ) : (
        <ImportPreview
          input={input}
          onCommitStart={() => setCanUndo(true)}
          onCommitted={setReceipt}
        />
      )}
    </>
  );
}

function SyncSuspension(): ReactNode {
  useSyncSuspension();
  return null;
}
