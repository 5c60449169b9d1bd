import type { DuplicatePair, MergeOutcome, NamedRecord } from '@tracker/core/library';
import { type ReactNode, useState } from 'react';

import { useLibraryState, useLibraryView } from '../../../state/library';
import { useCommand } from '../../../state/useCommand';
import { Field } from '../../../ui/fields/Field';
import { Icon } from '../../../ui/Icon';
import { Card } from '../../../ui/layout/Card';
import { ListRow } from '../../../ui/layout/ListRow';
import { Notice } from '../../../ui/layout/Notice';
import { ConfirmDialog } from '../../../ui/overlays/ConfirmDialog';
import { useSnackbar } from '../../../ui/overlays/Snackbar';
import type { RecordKind } from './recordKinds';

const REFUSAL_MESSAGES: Record<Exclude<MergeOutcome, 'merged'>, string> = {
  unavailable: 'Not merged: one of them has just been deleted or merged.',
  'notes-too-long': 'Not merged: their notes are too long together. Shorten one first.',
};

interface MergeDialogProps {
  kind: RecordKind;
  /** The user can swap the two. */
  pair: DuplicatePair<NamedRecord>;
  onDismiss: () => void;
  onMerged?: () => void;
}

export function MergeDialog({ kind, pair, onDismiss, onMerged }: MergeDialogProps): ReactNode {
  const view = useLibraryView();
  const covers = useLibraryState((state) => state.covers);
  const runCommand = useCommand();
  const showSnackbar = useSnackbar();
  const [survivor, setSurvivor] = useState(pair.survivor);

  const duplicate = survivor.id === pair.survivor.id ? pair.duplicate : pair.survivor;
  const request = { survivorId: survivor.id, duplicateId: duplicate.id };
  const warning = kind.findWarning(view, request, covers);

  async function confirmMerge(): Promise<void> {
    let outcome: MergeOutcome | undefined;
    const isSaved = await runCommand((transaction) => {
      outcome = kind.mergeRecords(transaction, request);
    });
    onDismiss();
    if (!isSaved || outcome === undefined) return;
    if (outcome !== 'merged') {
      showSnackbar(REFUSAL_MESSAGES[outcome]);
      return;
    }
    showSnackbar(`Merged ${duplicate.name} into ${survivor.name}`);
    onMerged?.();
  }

  return (
    <ConfirmDialog
      title={`Merge these ${kind.table}?`}
      message={`${kind.effect} This can't be undone.`}
      confirmLabel="Merge"
      onConfirm={confirmMerge}
      onDismiss={onDismiss}
    >
      {warning ? <Notice tone="warning" message={warning} /> : null}
      <Field label="Name to keep">
        <Card>
          {[pair.survivor, pair.duplicate].map((record) => {
            const description = kind.describeRecord(view, record.id);
            const isKept = record.id === survivor.id;
            return (
              <ListRow
                key={record.id}
                title={record.name}
                description={description}
                accessibilityLabel={`Keep ${record.name}, ${description}`}
                leading={kind.renderPicture(view, record.id)}
                trailing={isKept && <Icon name="check" />}
                isChecked={isKept}
                onPress={() => setSurvivor(record)}
              />
            );
          })}
        </Card>
      </Field>
    </ConfirmDialog>
  );
}
