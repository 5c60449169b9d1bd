import type { ResolvedPlay } from '@tracker/core/library';
import { listStandings, type Standing } from '@tracker/core/rules';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLibraryView } from '../../../state/library';
import { formatDuration, formatNumber, formatWeekdayDate, joinDetails } from '../../../ui/format';
import { Icon } from '../../../ui/Icon';
import { SCORING_MODE_LABELS } from '../../../ui/labels';
import { Card } from '../../../ui/layout/Card';
import { Row } from '../../../ui/layout/Row';
import { Picture, PictureText } from '../../../ui/picture/Picture';
import { GameCover } from '../../../ui/records/GameCover';
import { PlayerAvatar } from '../../../ui/records/PlayerAvatar';
import { radius, spacing, useAppTheme } from '../../../ui/theme';
import { getParticipantName } from '../participantName';
import { describeResult } from './resultText';

const MAX_LARGE_HEADLINE_LENGTH = 30;

/** A play's result as a score pad on the felt. The play's notes are private and left out. */
export function PlayPicture({ play }: { play: ResolvedPlay }): ReactNode {
  const view = useLibraryView();
  const game = view.getGame(play.gameId);
  const standings = listStandings(play);
  const hasPositions = standings.some(({ position }) => position !== null);
  const headline = describeResult(view, play);
  const isHeadlineLong = headline.length > MAX_LARGE_HEADLINE_LENGTH;
  const caption = joinDetails(
    play.location,
    play.scoringMode === 'lowest' && SCORING_MODE_LABELS.lowest,
    play.variant,
    ...view.getPlayExpansions(play).map(({ name }) => `+ ${name}`),
  );

  return (
    <Picture>
      <Row gap="lg">
        <GameCover game={game} size={72} />
        <View style={styles.fill}>
          <PictureText variant="titleLarge" color="onFelt">
            {game.name}
          </PictureText>
          <PictureText color="onFeltVariant">
            {joinDetails(
              formatWeekdayDate(play.playedAtMs),
              play.durationMin !== null && formatDuration(play.durationMin),
            )}
          </PictureText>
        </View>
      </Row>
      <PictureText variant={isHeadlineLong ? 'titleLarge' : 'displaySmall'} color="onFelt">
        {headline}
      </PictureText>
      <Card style={styles.scorePad}>
        {standings.map((standing) => (
          <StandingLine key={standing.participant.id} {...standing} hasPositions={hasPositions} />
        ))}
      </Card>
      {caption !== '' && (
        <PictureText color="onFelt" style={styles.caption}>
          {caption}
        </PictureText>
      )}
    </Picture>
  );
}

function StandingLine({
  participant,
  position,
  hasPositions,
}: Standing & { hasPositions: boolean }): ReactNode {
  const view = useLibraryView();
  const { colors } = useAppTheme();
  const { playerId, score, isWinner, team, role } = participant;
  const details = joinDetails(team, role);

  return (
    <Row style={[styles.line, isWinner && { backgroundColor: colors.goldContainer }]}>
      {hasPositions && (
        <PictureText variant="titleSmall" color="onSurfaceVariant" style={styles.position}>
          {position}
        </PictureText>
      )}
      <PlayerAvatar player={playerId === null ? null : view.getPlayer(playerId)} size={30} />
      <View style={styles.fill}>
        <PictureText variant="titleSmall">{getParticipantName(view, participant)}</PictureText>
        {details !== '' && (
          <PictureText variant="bodySmall" color="onSurfaceVariant">
            {details}
          </PictureText>
        )}
      </View>
      {isWinner && <Icon name="crown" size={18} color={colors.gold} />}
      {score !== null && <PictureText variant="titleLarge">{formatNumber(score)}</PictureText>}
    </Row>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  scorePad: { padding: spacing.sm, gap: spacing.xs },
  line: {
    minHeight: 42,
    paddingVertical: spacing.xs,
    paddingHorizontal: spacing.sm,
    borderRadius: radius.control,
  },
  position: { minWidth: 18, textAlign: 'center' },
  caption: { textAlign: 'center' },
});
