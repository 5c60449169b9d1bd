import type { PlayDraft } from '@tracker/core/library';
import { type ReactNode, useCallback, useEffect, useEffectEvent, useMemo } from 'react';

import { useStackNavigation } from '../../../navigation/hooks';
import { useBlockTouches } from '../../../ui/overlays/TouchBlocker';
import { StaleDraftScreen } from './drafts/StaleDraftScreen';
import { PlayFormLayout } from './PlayFormLayout';
import {
  PlayFormContext,
  type PlayFormContextValue,
  ScoreFocusContext,
  ValuesContext,
} from './state/contexts';
import { useLatestRef } from './state/useLatestRef';
import { usePlayForm } from './state/usePlayForm';
import { useScoreFocus } from './state/useScoreFocus';
import { useScrollIntoView } from './state/useScrollIntoView';

interface PlayFormProps {
  initialDraft: PlayDraft;
  /** Opens with the keypad on the first participant's score. */
  isFirstScoreFocused?: boolean;
  /** Leaves the screen. Called once, after the write is durable. */
  onSaved: () => void;
}

/** Log Play and Edit Play. Leaving asks no question, because the draft is stored as it is typed. */
export function PlayForm({
  initialDraft,
  isFirstScoreFocused = false,
  onSaved,
}: PlayFormProps): ReactNode {
  const navigation = useStackNavigation();
  const blockTouches = useBlockTouches();
  const { scrollRef, contentRef, scrollIntoView } = useScrollIntoView();
  const form = usePlayForm(initialDraft);
  const { status, values, errors, rejectedSave, updateValues } = form;
  const scoreFocus = useScoreFocus(values, updateValues, isFirstScoreFocused);
  const { setActiveCell } = scoreFocus;

  const context = useMemo(
    (): PlayFormContextValue => ({
      isNewPlay: initialDraft.originalPlay === null,
      updateValues,
      errors,
      rejectedSave,
      scrollIntoView,
      closeKeypad: () => setActiveCell(null),
    }),
    [initialDraft, updateValues, errors, rejectedSave, scrollIntoView, setActiveCell],
  );

  const formRef = useLatestRef(form);
  const savePlay = useCallback(() => formRef.current.savePlay(), [formRef]);
  const discardDraft = useCallback(() => formRef.current.discardDraft(), [formRef]);

  // Leaving waits for the render that deactivates `UnstoredDraftGuard`.
  const leaveScreen = useEffectEvent(() => {
    blockTouches();
    if (status === 'saved') onSaved();
    else navigation.goBack();
  });
  useEffect(() => {
    if (status !== 'editing') leaveScreen();
  }, [status]);

  if (form.isStale) return <StaleDraftScreen />;
  return (
    <PlayFormContext value={context}>
      <ScoreFocusContext value={scoreFocus}>
        <ValuesContext value={values}>
          <PlayFormLayout
            initialDraft={initialDraft}
            isResumed={form.isResumed}
            hasChanges={form.hasChanges}
            isDraftUnstored={form.hasDraftWriteFailed && status === 'editing'}
            hasTimer={values.timer !== null}
            participantCount={values.participants.length}
            scrollRef={scrollRef}
            contentRef={contentRef}
            onSave={savePlay}
            onDiscard={discardDraft}
          />
        </ValuesContext>
      </ScoreFocusContext>
    </PlayFormContext>
  );
}
