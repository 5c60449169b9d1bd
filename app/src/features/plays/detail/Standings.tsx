import type { Play } from '@tracker/core/model';
import { listStandings, type Standing } from '@tracker/core/rules';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useOpenScreen } from '../../../navigation/hooks';
import { useLibraryView } from '../../../state/library';
import { formatNumber, joinDetails, NO_VALUE } from '../../../ui/format';
import { Icon } from '../../../ui/Icon';
import { Card } from '../../../ui/layout/Card';
import { ListRow } from '../../../ui/layout/ListRow';
import { Section } from '../../../ui/layout/Section';
import { PlayerAvatar } from '../../../ui/records/PlayerAvatar';
import { Text } from '../../../ui/Text';
import { useAppTheme } from '../../../ui/theme';
import { getParticipantName } from '../participantName';

const COOP_RESULT_LABELS = { win: 'Won together', loss: 'Lost together' };

/** The ranked participant table. */
export function Standings({ play }: { play: Play }): ReactNode {
  const standings = listStandings(play);
  const hasPositions = standings.some(({ position }) => position !== null);
  const hasScores = play.participants.some(({ score }) => score !== null);
  const summary = joinDetails(
    play.coopResult && COOP_RESULT_LABELS[play.coopResult],
    play.resultIgnored && 'Not counted',
  );

  return (
    <Section title="Result" action={<Text variant="titleSmall">{summary}</Text>}>
      <Card>
        {standings.map((standing) => (
          <StandingRow
            key={standing.participant.id}
            {...standing}
            hasPositions={hasPositions}
            hasScores={hasScores}
          />
        ))}
      </Card>
    </Section>
  );
}

interface StandingRowProps extends Standing {
  hasPositions: boolean;
  hasScores: boolean;
}

function StandingRow({
  participant,
  position,
  hasPositions,
  hasScores,
}: StandingRowProps): ReactNode {
  const view = useLibraryView();
  const openScreen = useOpenScreen();
  const { colors } = useAppTheme();
  const { playerId, score, isWinner, team, role, startPlayer, firstPlay } = participant;
  const name = getParticipantName(view, participant);
  const details = joinDetails(team, role, startPlayer && 'Started', firstPlay && 'First time');
  const accessibleParts = [
    name,
    position !== null && `rank ${position}`,
    hasScores && (score === null ? 'no score' : `score ${formatNumber(score)}`),
    isWinner && 'winner',
    details,
  ];

  return (
    <ListRow
      title={name}
      description={details}
      accessibilityLabel={accessibleParts.filter(Boolean).join(', ')}
      backgroundColor={isWinner ? 'goldContainer' : undefined}
      leading={
        <>
          {hasPositions && (
            <Text variant="titleLarge" style={styles.position}>
              {position}
            </Text>
          )}
          <PlayerAvatar player={playerId === null ? null : view.getPlayer(playerId)} size={36} />
        </>
      }
      trailing={
        <>
          {isWinner && <Icon name="crown" color={colors.gold} />}
          {hasScores && (
            <Text variant="titleLarge">{score === null ? NO_VALUE : formatNumber(score)}</Text>
          )}
        </>
      }
      onPress={playerId === null ? undefined : () => openScreen('PlayerDetail', { playerId })}
    />
  );
}

const styles = StyleSheet.create({ position: { minWidth: 18, textAlign: 'center' } });
