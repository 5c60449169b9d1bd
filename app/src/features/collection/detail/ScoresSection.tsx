import { DEFINITIONS, type GameBreakdown, type ScoreFigure } from '@tracker/core/stats';
import type { ReactNode } from 'react';

import { useOpenScreen } from '../../../navigation/hooks';
import { useOpenPlays } from '../../../navigation/useOpenPlays';
import { useLibraryView } from '../../../state/library';
import { FigureRow } from '../../../ui/figures/FigureRow';
import { formatDate, formatNumber, joinDetails } from '../../../ui/format';
import { Card } from '../../../ui/layout/Card';
import { Section } from '../../../ui/layout/Section';
import { getParticipantName } from '../../plays/participantName';

export function ScoresSection({ stats }: { stats: GameBreakdown }): ReactNode {
  const { bestScore, averageScore, typicalWinningScore } = stats;
  const view = useLibraryView();
  const openScreen = useOpenScreen();
  if (!bestScore) return null;
  const holderNames = bestScore.holderIds.map((playerId) => getParticipantName(view, { playerId }));

  return (
    <Section title="Scores">
      <Card>
        <FigureRow
          label="Best score"
          value={formatNumber(bestScore.score)}
          description={joinDetails(holderNames.join(', '), formatDate(bestScore.play.playedAtMs))}
          explanation={DEFINITIONS.bestScore}
          onPress={() => openScreen('PlayDetail', { playId: bestScore.play.id })}
        />
        <ScoreRow
          label="Average score"
          figure={averageScore}
          explanation={DEFINITIONS.averageScore}
        />
        <ScoreRow
          label="Typical winning score"
          figure={typicalWinningScore}
          explanation={DEFINITIONS.typicalWinningScore}
        />
      </Card>
    </Section>
  );
}

interface ScoreRowProps {
  label: string;
  figure: ScoreFigure | null;
  explanation: string;
}

function ScoreRow({ label, figure, explanation }: ScoreRowProps): ReactNode {
  const openPlays = useOpenPlays();
  if (!figure) return null;
  return (
    <FigureRow
      label={label}
      value={formatNumber(figure.score)}
      explanation={explanation}
      onPress={() => openPlays(label, figure.plays.filter)}
    />
  );
}
