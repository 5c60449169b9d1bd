import type { PlayDraft, Transaction } from '@tracker/core/library';
import { discardPlayDraft, storePlayDraft } from '@tracker/core/playForm';
import { useEffect, useRef, useState } from 'react';

import { useLibrary } from '../../../../state/library';
import { type RunCommand, useCommand } from '../../../../state/useCommand';
import { useLatestRef } from './useLatestRef';

interface DraftStorage {
  /** Whether the latest write of the draft failed, so that only the form holds it. */
  hasWriteFailed: boolean;
  /** Whether another screen changed or removed the stored draft. This form then writes no more. */
  isStale: boolean;
  /** Runs a command that removes the draft. If it succeeds, the draft is never written again. */
  closeDraft: RunCommand;
}

/** Writes `draft` after each change, with no debounce, since the app can be killed at any time. */
export function useDraftStorage(draft: PlayDraft, hasChanges: boolean): DraftStorage {
  const library = useLibrary();
  const runCommand = useCommand();
  const [hasWriteFailed, setHasWriteFailed] = useState(false);
  const [isStale, setIsStale] = useState(false);
  const latestRef = useLatestRef({ draft, hasChanges });
  const isClosedRef = useRef(false);
  const writtenDraftRef = useRef<PlayDraft | undefined>(draft);

  useEffect(
    () =>
      library.subscribe(({ previousState, state }) => {
        const storedDraft = state.drafts.get(draft.id);
        const isChanged = storedDraft !== previousState.drafts.get(draft.id);
        if (!isChanged || storedDraft === writtenDraftRef.current || isClosedRef.current) return;
        isClosedRef.current = true;
        setIsStale(true);
      }),
    [library, draft.id],
  );

  useEffect(() => {
    // Of several queued transactions, the first writes the latest values and the others nothing.
    function writeLatestDraft(transaction: Transaction): void {
      if (isClosedRef.current) return;
      const latest = latestRef.current;
      writtenDraftRef.current = latest.hasChanges ? latest.draft : undefined;
      if (latest.hasChanges) storePlayDraft(transaction, latest.draft);
      else discardPlayDraft(transaction, latest.draft.id);
    }
    library.transact(writeLatestDraft).then(
      () => setHasWriteFailed(false),
      () => setHasWriteFailed(true),
    );
  }, [library, latestRef, draft, hasChanges]);

  const closeDraft: RunCommand = async (command) => {
    isClosedRef.current = true;
    const isWritten = await runCommand(command);
    isClosedRef.current = isWritten;
    return isWritten;
  };
  return { hasWriteFailed, isStale, closeDraft };
}
