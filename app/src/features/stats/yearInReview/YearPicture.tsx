import type { GameCount, YearInReview } from '@tracker/core/stats';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLibraryView } from '../../../state/library';
import { formatHours, formatNumber } from '../../../ui/format';
import { Card } from '../../../ui/layout/Card';
import { Row } from '../../../ui/layout/Row';
import { Picture, PictureText } from '../../../ui/picture/Picture';
import { GameCover } from '../../../ui/records/GameCover';
import { spacing, useAppTheme } from '../../../ui/theme';
import type { Highlight } from './highlights';
import { MonthBars } from './MonthBars';

const TOP_GAME_COUNT = 5;
const BAR_HEIGHT = 5;

interface YearPictureProps {
  review: YearInReview;
  highlights: readonly Highlight[];
}

export function YearPicture({ review, highlights }: YearPictureProps): ReactNode {
  const { year, plays, distinctGameCount, playDayCount, time } = review;
  return (
    <Picture>
      <View>
        <PictureText variant="displayLarge" color="onFelt">
          {year}
        </PictureText>
        <PictureText variant="titleLarge" color="onFeltVariant">
          My year in board games
        </PictureText>
      </View>
      <Row isWrapping style={styles.totals}>
        <Total unit="play" value={formatNumber(plays.count)} />
        <Total unit="game" value={formatNumber(distinctGameCount)} />
        <Total unit="day" value={formatNumber(playDayCount)} />
        {time.minutes > 0 && <Total unit="hour" value={formatHours(time.minutes)} />}
      </Row>
      <Card isPadded>
        <MostPlayed games={review.mostPlayed.slice(0, TOP_GAME_COUNT)} />
        <MonthBars review={review} />
      </Card>
      <View style={styles.highlights}>
        {highlights.map(({ label, value, detail }) => (
          <View key={label} style={styles.highlight}>
            <PictureText variant="labelMedium" color="onFeltVariant">
              {label}
            </PictureText>
            <PictureText variant="titleLarge" color="onFelt">
              {value}
            </PictureText>
            <PictureText variant="bodySmall" color="onFeltVariant">
              {detail}
            </PictureText>
          </View>
        ))}
      </View>
    </Picture>
  );
}

function Total({ unit, value }: { unit: string; value: string }): ReactNode {
  return (
    <View>
      <PictureText variant="headlineMedium" color="onFelt">
        {value}
      </PictureText>
      <PictureText variant="labelMedium" color="onFeltVariant">
        {value === '1' ? unit : `${unit}s`}
      </PictureText>
    </View>
  );
}

function MostPlayed({ games }: { games: readonly GameCount[] }): ReactNode {
  const view = useLibraryView();
  const { colors } = useAppTheme();
  const maxCount = Math.max(...games.map(({ plays }) => plays.count));
  return (
    <View style={styles.games}>
      <PictureText variant="labelMedium" color="onSurfaceVariant">
        Most played
      </PictureText>
      {games.map(({ gameId, plays }) => (
        <Row key={gameId} gap="md">
          <GameCover game={view.getGame(gameId)} size={32} />
          <View style={styles.gameBody}>
            <Row>
              <PictureText variant="titleSmall" style={styles.gameName}>
                {view.getGame(gameId).name}
              </PictureText>
              <PictureText variant="titleSmall">{formatNumber(plays.count)}</PictureText>
            </Row>
            <View
              style={[
                styles.bar,
                { width: `${(100 * plays.count) / maxCount}%`, backgroundColor: colors.primary },
              ]}
            />
          </View>
        </Row>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  totals: { justifyContent: 'space-between' },
  games: { gap: spacing.sm },
  gameBody: { flex: 1, gap: spacing.xs },
  gameName: { flex: 1 },
  bar: { height: BAR_HEIGHT, minWidth: BAR_HEIGHT, borderRadius: BAR_HEIGHT / 2 },
  highlights: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.md },
  highlight: { width: '50%', paddingRight: spacing.sm },
});
