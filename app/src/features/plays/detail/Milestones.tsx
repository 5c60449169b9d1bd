import type { LibraryView } from '@tracker/core/library';
import { listPlayMilestones, type PlayMilestone } from '@tracker/core/stats';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useLibraryView } from '../../../state/library';
import { useViewQuery } from '../../../state/useViewQuery';
import { formatCount, formatNumber } from '../../../ui/format';
import { Icon } from '../../../ui/Icon';
import { Card } from '../../../ui/layout/Card';
import { Row } from '../../../ui/layout/Row';
import { Text } from '../../../ui/Text';
import { useAppTheme } from '../../../ui/theme';
import { getParticipantName } from '../participantName';

const MAX_MILESTONE_COUNT = 2;

/** What a play that was just saved changed, if anything. */
export function Milestones({ playId }: { playId: string }): ReactNode {
  const view = useLibraryView();
  const { colors } = useAppTheme();
  const milestones = useViewQuery(listPlayMilestones, playId);
  if (milestones.length === 0) return null;

  return (
    <Card isPadded role="status" style={{ backgroundColor: colors.primaryContainer }}>
      {milestones.slice(0, MAX_MILESTONE_COUNT).map((milestone, index) => (
        <Row key={index} gap="md">
          <Icon name="sparkles" color={colors.primary} />
          <Text variant="titleSmall" color="onPrimaryContainer" style={styles.text}>
            {describeMilestone(view, milestone)}
          </Text>
        </Row>
      ))}
    </Card>
  );
}

function describeMilestone(view: LibraryView, milestone: PlayMilestone): string {
  switch (milestone.kind) {
    case 'record-score': {
      const names = milestone.holderIds.map((playerId) => getParticipantName(view, { playerId }));
      return `A new record: ${formatNumber(milestone.score)} by ${names.join(' and ')}.`;
    }
    case 'first-win':
      return `A first win for ${getParticipantName(view, milestone)}.`;
    case 'first-game-win':
      return `A first win of this game for ${getParticipantName(view, milestone)}, in ${formatCount(milestone.attemptCount, 'try', 'tries')}.`;
    case 'streak':
      return `${getParticipantName(view, milestone)} has won ${milestone.winCount} in a row.`;
    case 'play-count':
      return `Your ${milestone.playCount}th play of this game.`;
  }
}

const styles = StyleSheet.create({ text: { flex: 1 } });
