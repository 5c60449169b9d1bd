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
import { PlayFacts } from './PlayFacts';
import { PlayHeading } from './PlayHeading';
import { ScoreSheetTable } from './ScoreSheetTable';
import { Standings } from './Standings';

export function PlayDetailScreen({ route }: RouteProps<'PlayDetail'>): ReactNode {
  const play = useLibraryView().findPlay(route.params.playId);
  return play ? <PlayDetail play={play} /> : <NotFoundScreen recordName="play" />;
}

function PlayDetail({ play }: { play: ResolvedPlay }): ReactNode {
  const openScreen = useOpenScreen();
  const [isDeleting, setIsDeleting] = useState(false);
  const playId = play.id;

  return (
    <Screen
      title="Play"
      actions={[
        { icon: 'pencil', label: 'Edit', onPress: () => openScreen('EditPlay', { playId }) },
        { icon: 'trash', label: 'Delete', onPress: () => setIsDeleting(true) },
      ]}
      footer={
        <Button
          mode="contained"
          icon="repeat"
          label="Play again"
          onPress={() => openScreen('LogPlay', { repeatPlayId: playId })}
        />
      }
    >
      <PlayHeading play={play} />
      <Standings play={play} />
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
      {isDeleting && <DeletePlayDialog play={play} onDismiss={() => setIsDeleting(false)} />}
    </Screen>
  );
}
