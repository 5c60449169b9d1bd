import { countDuplicates } from '@tracker/core/library';
import { type ImportReceipt, undoImport } from '@tracker/core/transfer';
import { type ReactNode, useState } from 'react';

import { useStackNavigation } from '../../../navigation/hooks';
import { useLibrary } from '../../../state/library';
import { Button } from '../../../ui/controls/Button';
import { formatCount } from '../../../ui/format';
import { EmptyState } from '../../../ui/layout/EmptyState';
import { Notice } from '../../../ui/layout/Notice';
import { Screen } from '../../../ui/layout/Screen';
import { useSnackbar } from '../../../ui/overlays/Snackbar';
import { useAnnouncement } from '../../../ui/useAnnouncement';
import { useSingleFlight } from '../../../ui/useSingleFlight';
import { ImportProgress } from './ImportProgress';
import { describeImport, describeImportError } from './importText';
import { yieldToUi } from './timeSlicing';

interface ImportResultProps {
  receipt: ImportReceipt;
  canUndo: boolean;
}

export function ImportResult({ receipt, canUndo }: ImportResultProps): ReactNode {
  const library = useLibrary();
  const navigation = useStackNavigation();
  const showSnackbar = useSnackbar();
  const [undoProgress, setUndoProgress] = useState<number | null>(null);
  const duplicateCount = countDuplicates(receipt.resultView);
  const message = describeImport(receipt.plan);
  const isUndoOffered = canUndo && receipt.plan.units.length > 0;
  useAnnouncement(message);

  const undo = useSingleFlight(async () => {
    setUndoProgress(0);
    await yieldToUi();
    try {
      await library.transact((transaction) => undoImport(transaction, receipt), setUndoProgress);
      showSnackbar('Import undone');
      if (navigation.isFocused()) navigation.goBack();
    } catch (error) {
      showSnackbar(describeImportError(error));
      setUndoProgress(null);
    }
  });

  if (undoProgress !== null) {
    return (
      <Screen title="Import">
        <ImportProgress label="Undoing" fraction={undoProgress} />
      </Screen>
    );
  }
  return (
    <Screen title="Import">
      <EmptyState
        title={message}
        message={isUndoOffered ? 'You can undo this until you leave this screen.' : undefined}
      >
        <Button mode="contained" label="Done" onPress={() => navigation.goBack()} />
        {isUndoOffered && <Button icon="rotate-ccw" label="Undo" onPress={undo} />}
      </EmptyState>
      {duplicateCount > 0 && (
        <Notice
          tone="info"
          message={`${formatCount(duplicateCount, 'player or game', 'players or games')} may be here twice.`}
        >
          <Button label="Review duplicates" onPress={() => navigation.replace('Duplicates')} />
        </Notice>
      )}
    </Screen>
  );
}
