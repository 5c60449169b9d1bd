import type { PlayFormValues } from '@tracker/core/library';
import { discardPlayDraft, sortPlayDrafts } from '@tracker/core/playForm';
import { memo, type ReactNode, useState } from 'react';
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
        {sortPlayDrafts(drafts.values()).map(({ id, originalPlay, values }) => (
          <DraftRow
            key={id}
            draftId={id}
            isNewPlay={originalPlay === null}
            gameId={values.gameId}
            timer={values.timer}
          />
        ))}
      </View>
    </ScrollView>
  );
}

interface DraftRowProps extends Pick<PlayFormValues, 'gameId' | 'timer'> {
  draftId: string;
  isNewPlay: boolean;
}

const DraftRow = memo(function DraftRow(props: DraftRowProps): ReactNode {
  const { draftId, isNewPlay, gameId, timer } = props;
  const view = useLibraryView();
  const { colors } = useAppTheme();
  const openScreen = useOpenScreen();
  const runCommand = useCommand();
  const isOpen = useIsShownInDetailPane(draftId) && isNewPlay;
  const [isDiscarding, setIsDiscarding] = useState(false);
  const title = gameId === null ? 'New play' : view.getGame(gameId).name;

  function resumeDraft(): void {
    if (isNewPlay) openScreen('LogPlay', { draftId });
    else openScreen('EditPlay', { playId: draftId });
  }

  return (
    <Card style={[styles.card, { backgroundColor: colors.primaryContainer }]}>
      <View style={styles.fill}>
        <ListRow
          icon={timer ? 'timer' : 'pencil'}
          title={title}
          description={describeDraft(props)}
          trailing={timer && <ElapsedTime timer={timer} />}
          onPress={isOpen ? undefined : resumeDraft}
        />
      </View>
      {!isOpen && (
        <IconButton icon="x" label={`Discard ${title}`} onPress={() => setIsDiscarding(true)} />
      )}
      {isDiscarding && (
        <DiscardDraftDialog
          isNewPlay={isNewPlay}
          onConfirm={() => runCommand((transaction) => discardPlayDraft(transaction, draftId))}
          onDismiss={() => setIsDiscarding(false)}
        />
      )}
    </Card>
  );
});

function describeDraft({ isNewPlay, timer }: DraftRowProps): string {
  if (!isNewPlay) return 'Continue editing';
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
