import { getCalendarDate } from '@tracker/core/rules';
import type { ReactNode } from 'react';

import type { RouteProps } from '../../../navigation/screenDefinition';
import { useLibraryView } from '../../../state/library';
import { NotFoundScreen } from '../../../ui/layout/NotFoundScreen';
import { PictureScreen } from '../../../ui/picture/PictureScreen';
import { PlayPicture } from './PlayPicture';
import { describeResult } from './resultText';

export function SharePlayScreen({ route }: RouteProps<'SharePlay'>): ReactNode {
  const view = useLibraryView();
  const play = view.findPlay(route.params.playId);
  if (!play) return <NotFoundScreen recordName="play" />;
  return (
    <PictureScreen
      title="Share result"
      picture={<PlayPicture play={play} />}
      description={`${view.getGame(play.gameId).name}: ${describeResult(view, play)}`}
      baseName={`play-${getCalendarDate(play.playedAtMs)}`}
    />
  );
}
