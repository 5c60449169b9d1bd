import type { LibraryView, ResolvedPlay } from '@tracker/core/library';
import { listStandings } from '@tracker/core/rules';
import type { ReactNode } from 'react';

import { formatDate, formatDuration, formatNumber, joinDetails } from '../../../ui/format';
import { Card } from '../../../ui/layout/Card';
import { ListRow } from '../../../ui/layout/ListRow';
import { Section } from '../../../ui/layout/Section';
import { Text } from '../../../ui/Text';
import { getParticipantName } from '../../plays/participantName';

/** Shows every participant's result, so that a misread column is easy to spot. */
export function SamplePlays({ view }: { view: LibraryView }): ReactNode {
  if (view.plays.length === 0) return null;
  return (
    <Section title="First plays">
      <Card>
        {[...view.plays].reverse().map((play) => (
          <ListRow
            key={play.id}
            title={view.getGame(play.gameId).name}
            description={joinDetails(
              formatDate(play.playedAtMs),
              play.durationMin !== null && formatDuration(play.durationMin),
              play.location,
              play.resultIgnored && 'Result not counted',
            )}
          >
            <Text>{formatResults(view, play)}</Text>
          </ListRow>
        ))}
      </Card>
    </Section>
  );
}

function formatResults(view: LibraryView, play: ResolvedPlay): string {
  const results = listStandings(play).map(({ participant }) => {
    const { score, place, isWinner } = participant;
    const parts = [
      place !== null && `${place}.`,
      getParticipantName(view, participant),
      score !== null && formatNumber(score),
      isWinner && '(won)',
    ];
    return parts.filter(Boolean).join(' ');
  });
  return joinDetails(...results);
}
