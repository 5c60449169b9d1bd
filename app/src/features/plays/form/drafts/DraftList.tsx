import type { PlayDraft } from '@tracker/core/library';
import { discardPlayDraft, sortPlayDrafts } from '@tracker/core/playForm';
import { type ReactNode, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useIsShownInDetailPane, useOpenScreen } from '../../../../navigation/hooks';
import { useLibraryState, useLibraryView } from '../../../../state/library';
import { useCommand } from '../../../../state/useCommand';
import { IconButton } from '../../../../ui/controls/IconButton';
import { Card } from '../../../../ui/layout/Card';
import { ListRow } from '../../../../ui/layout/ListRow';
import { spacing, useAppTheme } from '../../../../ui/theme';
import { ElapsedTime } from '../fields/ElapsedTime';
import { DiscardDraftDialog } from './DiscardDraft';

/** Offers the unsaved plays above the history, with their timers. */
export function DraftList(): ReactNode {
  const drafts = useLibraryState((state) => state.drafts);
  if (drafts.size === 0) return null;
  return (
    <ScrollView style={styles.scroller}>
      <View role="group" aria-label="Drafts" style={styles.list}>
        {sortPlayDrafts(drafts.values()).map((draft) => (
          <DraftRow key={draft.id} draft={draft} />
        ))}
      </View>
    </ScrollView>
  );
}

function DraftRow({ draft }: { draft: PlayDraft }): ReactNode {
  const view = useLibraryView();
  const { colors } = useAppTheme();
  const openScreen = useOpenScreen();
  const runCommand = useCommand();
  const isOpen = useIsShownInDetailPane(draft.id) && draft.originalPlay === null;
  const [isDiscarding, setIsDiscarding] = useState(false);
  const { gameId, timer } = draft.values;
  const title = gameId === null ? 'New play' : view.getGame(gameId).name;

  function resumeDraft(): void {
    if (draft.originalPlay) openScreen('EditPlay', { playId: draft.id });
    else openScreen('LogPlay', { draftId: draft.id });
  }

  return (
    <Card style={[styles.card, { backgroundColor: colors.primaryContainer }]}>
      <View style={styles.fill}>
        <ListRow
          icon={timer ? 'timer' : 'pencil'}
          title={title}
          description={describeDraft(draft)}
          trailing={timer && <ElapsedTime timer={timer} />}
          onPress={isOpen ? undefined : resumeDraft}
        />
      </View>
      {!isOpen && (
        <IconButton icon="x" label={`Discard ${title}`} onPress={() => setIsDiscarding(true)} />
      )}
      {isDiscarding && (
        <DiscardDraftDialog
          isNewPlay={draft.originalPlay === null}
          onConfirm={() => runCommand((transaction) => discardPlayDraft(transaction, draft.id))}
          onDismiss={() => setIsDiscarding(false)}
        />
      )}
    </Card>
  );
}

function describeDraft({ originalPlay, values: { timer } }: PlayDraft): string {
  if (originalPlay) return 'Continue editing';
  if (!timer) return 'Continue draft';
  return timer.resumedAtMs === null ? 'Paused' : 'In progress';
}

const styles = StyleSheet.create({
  // Many drafts scroll, instead of pushing the history off the screen.
  scroller: { flexGrow: 0, flexShrink: 0, maxHeight: '35%' },
  list: { paddingHorizontal: spacing.lg, paddingTop: spacing.md, gap: spacing.sm },
  card: { flexDirection: 'row', alignItems: 'center' },
  fill: { flex: 1 },
});
