import type { ResolvedPlay } from '@tracker/core/library';
import type { ReactNode } from 'react';

import { useOpenScreen } from '../../../navigation/hooks';
import { useLibraryView } from '../../../state/library';
import { Touchable } from '../../../ui/controls/Touchable';
import { formatTime, formatWeekdayDate, joinDetails } from '../../../ui/format';
import { Icon } from '../../../ui/Icon';
import { GameCover } from '../../../ui/records/GameCover';
import { RecordHeading } from '../../../ui/records/RecordHeading';
import { Text } from '../../../ui/Text';

/** The game and the date; it opens the game. */
export function PlayHeading({ play }: { play: ResolvedPlay }): ReactNode {
  const game = useLibraryView().getGame(play.gameId);
  const openScreen = useOpenScreen();
  return (
    <Touchable onPress={() => openScreen('GameDetail', { gameId: game.id })}>
      <RecordHeading
        name={game.name}
        picture={<GameCover game={game} size={64} />}
        trailing={<Icon name="chevron-right" />}
      >
        <Text color="onSurfaceVariant">
          {joinDetails(formatWeekdayDate(play.playedAtMs), formatTime(play.playedAtMs))}
        </Text>
      </RecordHeading>
    </Touchable>
  );
}
