import type { Play } from '@tracker/core/model';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useLibraryView } from '../../state/library';
import { joinDetails } from '../../ui/format';
import { Icon } from '../../ui/Icon';
import { Row } from '../../ui/layout/Row';
import { Text } from '../../ui/Text';
import { useAppTheme } from '../../ui/theme';
import { getParticipantName } from './participantName';

/** One line: the winners in gold, then everyone else. */
export function PlayOutcome({ play }: { play: Play }): ReactNode {
  const view = useLibraryView();
  const { colors } = useAppTheme();

  function listNames(isWinner: boolean): string {
    return play.participants
      .filter((participant) => participant.isWinner === isWinner)
      .map((participant) => getParticipantName(view, participant))
      .join(', ');
  }

  const winnerNames = listNames(true);
  const otherNames = joinDetails(play.coopResult === 'loss' && 'Lost together', listNames(false));

  return (
    <Row gap="xs">
      {winnerNames !== '' && <Icon name="crown" label="Won by" size={15} color={colors.gold} />}
      <Text color="onSurfaceVariant" numberOfLines={1} style={styles.names}>
        <Text variant="titleSmall" color="gold">
          {winnerNames}
        </Text>
        {winnerNames !== '' && otherNames !== '' && ' · '}
        {otherNames}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ names: { flex: 1 } });
