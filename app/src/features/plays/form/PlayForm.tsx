import type { PlayDraft } from '@tracker/core/library';
import { type ReactNode, useEffect, useEffectEvent, useMemo, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { useStackNavigation } from '../../../navigation/hooks';
import { Button } from '../../../ui/controls/Button';
import { Notice } from '../../../ui/layout/Notice';
import { Screen } from '../../../ui/layout/Screen';
import type { HeaderAction } from '../../../ui/layout/ScreenHeader';
import { useBlockTouches } from '../../../ui/overlays/TouchBlocker';
import { spacing } from '../../../ui/theme';
import { DeletePlayDialog } from '../detail/DeletePlayDialog';
import { DiscardDraftButton } from './drafts/DiscardDraft';
import { UnstoredDraftGuard } from './drafts/UnstoredDraftGuard';
import { PlayFields } from './PlayFields';
import { ScoreKeypad } from './scores/ScoreKeypad';
import { PlayFormContext, type PlayFormContextValue, ScoreFocusContext } from './state/contexts';
import { usePlayForm } from './state/usePlayForm';
import { useScoreFocus } from './state/useScoreFocus';
import { useScrollIntoView } from './state/useScrollIntoView';
import { useSetupActions } from './state/useSetupActions';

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
  const { originalPlay } = initialDraft;
  const [isDeleting, setIsDeleting] = useState(false);
  const { scrollRef, contentRef, scrollIntoView } = useScrollIntoView();
  const form = usePlayForm(initialDraft);
  const { status, values, errors, rejectedSave, updateValues } = form;
  const scoreFocus = useScoreFocus(values, updateValues, isFirstScoreFocused);
  const { activeCell, setActiveCell } = scoreFocus;

  const context = useMemo(
    (): PlayFormContextValue => ({
      isNewPlay: originalPlay === null,
      updateValues,
      errors,
      rejectedSave,
      scrollIntoView,
      closeKeypad: () => setActiveCell(null),
    }),
    [originalPlay, updateValues, errors, rejectedSave, scrollIntoView, setActiveCell],
  );
  const setupActions = useSetupActions(values, context);
  const editActions: HeaderAction[] = [
    { icon: 'trash', label: 'Delete', onPress: () => setIsDeleting(true) },
  ];

  // Leaving waits for the render that lifts `UnstoredDraftGuard`.
  const leaveScreen = useEffectEvent(() => {
    blockTouches();
    if (status === 'saved') onSaved();
    else navigation.goBack();
  });
  useEffect(() => {
    if (status !== 'editing') leaveScreen();
  }, [status]);

  function savePlay(): Promise<void> {
    Keyboard.dismiss();
    return form.savePlay();
  }
  const saveButton = <Button mode="contained" label="Save" onPress={savePlay} />;

  return (
    <PlayFormContext value={context}>
      <ScoreFocusContext value={scoreFocus}>
        <Screen
          title={originalPlay ? 'Edit play' : 'Log play'}
          actions={originalPlay ? editActions : setupActions}
          scrollRef={scrollRef}
          footer={
            activeCell ? (
              <ScoreKeypad values={values} cell={activeCell} saveButton={saveButton} />
            ) : (
              saveButton
            )
          }
        >
          <View ref={contentRef} collapsable={false} style={styles.content}>
            {originalPlay && form.isResumed && (
              <Notice tone="info" message="You made these changes earlier and didn't save them." />
            )}
            <PlayFields playId={initialDraft.id} values={values} />
            <UnstoredDraftGuard isActive={form.hasDraftWriteFailed && status === 'editing'} />
            {form.hasChanges && <DiscardDraftButton onConfirm={form.discardDraft} />}
          </View>
          {isDeleting && originalPlay && (
            <DeletePlayDialog play={originalPlay} onDismiss={() => setIsDeleting(false)} />
          )}
        </Screen>
      </ScoreFocusContext>
    </PlayFormContext>
  );
}

const styles = StyleSheet.create({ content: { gap: spacing.md } });
