import {
  DEFINITIONS,
  type PlayCount,
  type PlayerBreakdown,
  type PlayerRecord,
  type WinRecord,
} from '@tracker/core/stats';
import type { ReactNode } from 'react';

import { useOpenPlays } from '../../../navigation/useOpenPlays';
import { FigureRow } from '../../../ui/figures/FigureRow';
import { formatNumber, formatWinRate, formatWinRecord } from '../../../ui/format';
import { Card } from '../../../ui/layout/Card';
import { Section } from '../../../ui/layout/Section';
import {
  describeAboveExpected,
  explainLuck,
  formatDifference,
} from '../../stats/aboveExpectedText';

interface RecordSectionProps {
  record: PlayerRecord;
  breakdown: PlayerBreakdown;
}

export function RecordSection({ record, breakdown }: RecordSectionProps): ReactNode {
  const openPlays = useOpenPlays();
  const { competitive, aboveExpected } = record;
  const { coop, solo, streaks } = breakdown;
  if ([competitive, coop, solo].every(({ plays }) => plays.count === 0)) return null;

  return (
    <Section title="Record" explanation={DEFINITIONS.winRate}>
      <Card>
        <WinRecordRow
          label="Competitive"
          record={competitive}
          explanation={DEFINITIONS.competitive}
        />
        <WinRecordRow label="Cooperative" record={coop} explanation={DEFINITIONS.coop} />
        <WinRecordRow label="Solo" record={solo} explanation={DEFINITIONS.solo} />
        {aboveExpected && (
          <FigureRow
            label="Wins above expected"
            value={formatDifference(aboveExpected.difference)}
            description={describeAboveExpected(record)}
            explanation={`${explainLuck(record)}\n\n${DEFINITIONS.aboveExpected}`}
            onPress={() => openPlays('Wins above expected', competitive.plays.filter)}
          />
        )}
        {streaks.current && <StreakRow label="Current streak" streak={streaks.current} />}
        {streaks.longest && <StreakRow label="Longest streak" streak={streaks.longest} />}
      </Card>
    </Section>
  );
}

interface WinRecordRowProps {
  label: string;
  record: WinRecord;
  explanation: string;
}

function WinRecordRow({ label, record, explanation }: WinRecordRowProps): ReactNode {
  const openPlays = useOpenPlays();
  if (record.plays.count === 0) return null;
  return (
    <FigureRow
      label={label}
      value={formatWinRate(record.wins.count, record.plays.count)}
      description={formatWinRecord(record)}
      explanation={explanation}
      onPress={() => openPlays(label, record.plays.filter)}
    />
  );
}

function StreakRow({ label, streak }: { label: string; streak: PlayCount }): ReactNode {
  const openPlays = useOpenPlays();
  return (
    <FigureRow
      label={label}
      value={formatNumber(streak.count)}
      description="Wins in a row"
      explanation={DEFINITIONS.streak}
      onPress={() => openPlays(label, streak.filter)}
    />
  );
}
