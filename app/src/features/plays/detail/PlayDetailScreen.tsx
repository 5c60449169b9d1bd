import type { ResolvedPlay } from '@tracker/core/library';
import { type ReactNode, useState } from 'react';

import { useOpenScreen } from '../../../navigation/hooks';
import type { RouteProps } from '../../../navigation/screenDefinition';
import { useLibraryView } from '../../../state/library';
import { Button } from '../../../ui/controls/Button';
import { Card } from '../../../ui/layout/Card';
import { NotFoundScreen } from '../../../ui/layout/NotFoundScreen';
import { Screen } from '../../../ui/layout/Screen';
import { Section } from '../../../ui/layout/Section';
import { Text } from '../../../ui/Text';
import { DeletePlayDialog } from './DeletePlayDialog';
import { Milestones } from './Milestones';
import { PlayFacts } from './PlayFacts';
import { PlayHeading } from './PlayHeading';
import { ScoreSheetTable } from './ScoreSheetTable';
import { Standings } from './Standings';

export function PlayDetailScreen({ route }: RouteProps<'PlayDetail'>): ReactNode {
  const { playId, isJustSaved = false } = route.params;
  const play = useLibraryView().findPlay(playId);
  return play ? (
    <PlayDetail play={play} isJustSaved={isJustSaved} />
  ) : (
    <NotFoundScreen recordName="play" />
  );
}

function PlayDetail({
  play,
  isJustSaved,
}: {
  play: ResolvedPlay;
  isJustSaved: boolean;
}): ReactNode {
  const openScreen = useOpenScreen();
  const [isDeleting, setIsDeleting] = useState(false);
  const playId = play.id;

  return (
    <Screen
      title="Play"
      actions={[
        { icon: 'share-2', label: 'Share', onPress: () => openScreen('SharePlay', { playId }) },
        { icon: 'pencil', label: 'Edit', onPress: () => openScreen('EditPlay', { playId }) },
        { icon: 'trash', label: 'Delete', onPress: () => setIsDeleting(true) },
      ]}
    >
      <PlayHeading play={play} />
      {isJustSaved && <Milestones playId={playId} />}
      <Standings play={play} />
      {/* Not in a footer, where a second tap on the form's Save would land on it. */}
      <Button
        mode="contained"
        icon="repeat"
        label="Play again"
        onPress={() => openScreen('LogPlay', { repeatPlayId: playId })}
      />
      {play.scoreSheet && (
        <ScoreSheetTable rows={play.scoreSheet} participants={play.participants} />
      )}
      <PlayFacts play={play} />
      {play.notes !== null && (
        <Section title="Notes">
          <Card isPadded>
            <Text variant="bodyLarge" selectable>
              {play.notes}
            </Text>
          </Card>
        </Section>
      )}
      {isDeleting && <DeletePlayDialog playId={playId} onDismiss={() => setIsDeleting(false)} />}
    </Screen>
  );
}
