import type { PlayDraft } from '@tracker/core/library';
import { pickStartPlayer, startTimer } from '@tracker/core/playForm';
import { memo, type ReactNode, type Ref, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { useServices } from '../../../state/services';
import { Button } from '../../../ui/controls/Button';
import { Notice } from '../../../ui/layout/Notice';
import { Screen, type ScreenProps } from '../../../ui/layout/Screen';
import type { HeaderAction } from '../../../ui/layout/ScreenHeader';
import { spacing } from '../../../ui/theme';
import { DeletePlayDialog } from '../detail/DeletePlayDialog';
import { DiscardDraftButton } from './drafts/DiscardDraft';
import { UnstoredDraftGuard } from './drafts/UnstoredDraftGuard';
import { PlayFields } from './PlayFields';
import { ScoreKeypad } from './scores/ScoreKeypad';
import { usePlayFormContext, useScoreFocusContext } from './state/contexts';

interface PlayFormLayoutProps extends Pick<ScreenProps, 'scrollRef'> {
  initialDraft: PlayDraft;
  isResumed: boolean;
  hasChanges: boolean;
  isDraftUnstored: boolean;
  hasTimer: boolean;
  participantCount: number;
  contentRef: Ref<View>;
  onSave: () => Promise<void>;
  onDiscard: () => Promise<void>;
}

/** Memoized, so that a score key does not render the header, the scroll view or the buttons. */
export const PlayFormLayout = memo(function PlayFormLayout({
  initialDraft: { id, originalPlay },
  isResumed,
  hasChanges,
  isDraftUnstored,
  hasTimer,
  participantCount,
  scrollRef,
  contentRef,
  onSave,
  onDiscard,
}: PlayFormLayoutProps): ReactNode {
  const [isDeleting, setIsDeleting] = useState(false);
  const setupActions = useSetupActions(hasTimer, participantCount);
  const deleteAction: HeaderAction = {
    icon: 'trash',
    label: 'Delete',
    onPress: () => setIsDeleting(true),
  };

  return (
    <Screen
      title={originalPlay ? 'Edit play' : 'Log play'}
      actions={originalPlay ? [deleteAction] : setupActions}
      scrollRef={scrollRef}
      footer={<Footer onSave={onSave} />}
    >
      <View ref={contentRef} collapsable={false} style={styles.content}>
        {originalPlay && isResumed && (
          <Notice tone="info" message="You made these changes earlier and didn't save them." />
        )}
        <PlayFields playId={id} />
        <UnstoredDraftGuard isActive={isDraftUnstored} />
        {hasChanges && <DiscardDraftButton onConfirm={onDiscard} />}
      </View>
      {isDeleting && <DeletePlayDialog playId={id} onDismiss={() => setIsDeleting(false)} />}
    </Screen>
  );
});

function Footer({ onSave }: Pick<PlayFormLayoutProps, 'onSave'>): ReactNode {
  const { activeCell } = useScoreFocusContext();

  function savePlay(): Promise<void> {
    Keyboard.dismiss();
    return onSave();
  }
  const saveButton = <Button mode="contained" label="Save" onPress={savePlay} />;
  return activeCell ? <ScoreKeypad cell={activeCell} saveButton={saveButton} /> : saveButton;
}

/** The header actions for a play that is about to begin. */
function useSetupActions(hasTimer: boolean, participantCount: number): HeaderAction[] {
  const { clock } = useServices();
  const { updateValues, closeKeypad } = usePlayFormContext();

  function startPlayTimer(): void {
    closeKeypad();
    updateValues((values) => startTimer(values, clock.now()));
  }

  function pickRandomStartPlayer(): void {
    closeKeypad();
    updateValues((values) => pickStartPlayer(values, Math.random()));
  }

  const actions: HeaderAction[] = [];
  if (!hasTimer) actions.push({ icon: 'timer', label: 'Start timer', onPress: startPlayTimer });
  if (participantCount > 1) {
    actions.push({ icon: 'dices', label: 'Random start player', onPress: pickRandomStartPlayer });
  }
  return actions;
}

const styles = StyleSheet.create({ content: { gap: spacing.md } });
