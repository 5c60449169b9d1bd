import type { PlayDraft, PlayFormValues } from '@tracker/core/library';
import {
  commitPlayDraft,
  discardPlayDraft,
  type PlayFormErrors,
  validatePlayDraft,
} from '@tracker/core/playForm';
import { useFormik } from 'formik';
import { useCallback, useMemo, useState } from 'react';

import { useLibrary } from '../../../../state/library';
import { useServices } from '../../../../state/services';
import { useSingleFlight } from '../../../../ui/useSingleFlight';
import type { RejectedSave, UpdateValues } from './contexts';
import { useDraftStorage } from './useDraftStorage';

type FormStatus = 'editing' | 'saved' | 'discarded';

interface PlayFormState {
  status: FormStatus;
  values: PlayFormValues;
  errors: PlayFormErrors;
  rejectedSave: RejectedSave | null;
  /** Whether the form opened on a stored draft. */
  isResumed: boolean;
  hasChanges: boolean;
  hasDraftWriteFailed: boolean;
  isStale: boolean;
  updateValues: UpdateValues;
  savePlay: () => Promise<void>;
  discardDraft: () => Promise<void>;
}

export function usePlayForm(initialDraft: PlayDraft): PlayFormState {
  const library = useLibrary();
  const { clock } = useServices();
  const [isResumed] = useState(() => library.getState().drafts.has(initialDraft.id));
  const [status, setStatus] = useState<FormStatus>('editing');
  const [rejectedSave, setRejectedSave] = useState<RejectedSave | null>(null);

  const { values, errors, dirty, setValues, validateForm, submitForm } = useFormik({
    initialValues: initialDraft.values,
    validateOnChange: rejectedSave !== null,
    validate: (values) =>
      validatePlayDraft(library.getView(), { ...initialDraft, values }, clock.now()),
    onSubmit: commitValues,
  });
  const draft = useMemo(() => ({ ...initialDraft, values }), [initialDraft, values]);
  const hasChanges = isResumed || dirty;
  const { hasWriteFailed, isStale, closeDraft } = useDraftStorage(draft, hasChanges);

  async function commitValues(values: PlayFormValues): Promise<void> {
    const isSaved = await closeDraft((transaction) =>
      commitPlayDraft(transaction, { ...initialDraft, values }),
    );
    if (isSaved) setStatus('saved');
  }

  const savePlay = useSingleFlight(async () => {
    const [firstFieldName] = Object.keys(await validateForm());
    if (firstFieldName === undefined) await submitForm();
    else setRejectedSave({ firstFieldName });
  });

  async function discardDraft(): Promise<void> {
    const isDiscarded = await closeDraft((transaction) => discardPlayDraft(transaction, draft.id));
    if (isDiscarded) setStatus('discarded');
  }

  const updateValues = useCallback<UpdateValues>(
    (getNextValues) => void setValues(getNextValues),
    [setValues],
  );

  return {
    status,
    values,
    // Formik types its errors like the values, but holds whatever `validate` returned.
    errors: errors as PlayFormErrors,
    rejectedSave,
    isResumed,
    hasChanges,
    hasDraftWriteFailed: hasWriteFailed,
    isStale,
    updateValues,
    savePlay,
    discardDraft,
  };
}
