import { DEFINITIONS, type GameHighlights, type PlayerRecord } from '@tracker/core/stats';
import { type ReactNode, useState } from 'react';

import { useOpenPlays } from '../../../navigation/useOpenPlays';
import { useLibraryView } from '../../../state/library';
import { ChoiceChips } from '../../../ui/controls/ChoiceChips';
import { FigureRow } from '../../../ui/figures/FigureRow';
import { formatWinRecord, joinDetails } from '../../../ui/format';
import { Icon } from '../../../ui/Icon';
import { Card } from '../../../ui/layout/Card';
import { Section } from '../../../ui/layout/Section';
import { useAppTheme } from '../../../ui/theme';
import { listWinnerItems } from '../../stats/winners/winnerItems';
import { WinnerRow } from '../../stats/winners/WinnerRow';
import { PagedCard } from './PagedCard';

const ORDER_LABELS = { wins: 'Wins', 'above-expected': 'Above expected' };
const WINS_EXPLANATION = `Everyone who has played this game, by wins.\n\nWin rate: ${DEFINITIONS.winRate}`;

export function WinsSection({ stats }: { stats: GameHighlights }): ReactNode {
  const [selectedOrder, setSelectedOrder] = useState<keyof typeof ORDER_LABELS>('wins');
  const hasAboveExpected = stats.aboveExpected.length > 0;
  const order = hasAboveExpected ? selectedOrder : 'wins';
  const ranked = order === 'wins' ? stats.players : stats.aboveExpected;
  if (ranked.length === 0) return null;

  return (
    <Section
      title="Wins"
      explanation={order === 'wins' ? WINS_EXPLANATION : DEFINITIONS.aboveExpected}
    >
      {hasAboveExpected && (
        <ChoiceChips
          label="Rank by"
          options={ORDER_LABELS}
          value={order}
          onChange={(nextOrder) => setSelectedOrder(nextOrder)}
        />
      )}
      <PagedCard
        items={listWinnerItems({ ranked, notEnoughPlays: [] }, order)}
        unit="player"
        renderItem={(item) => <WinnerRow key={item.playerId} item={item} />}
      />
    </Section>
  );
}

export function ChampionCard({ record }: { record: PlayerRecord }): ReactNode {
  const { name } = useLibraryView().getPlayer(record.playerId);
  const { colors } = useAppTheme();
  const openPlays = useOpenPlays();
  return (
    <Card style={{ backgroundColor: colors.goldContainer, borderColor: colors.goldContainer }}>
      <FigureRow
        label="Champion"
        description={joinDetails(name, formatWinRecord(record.competitive))}
        leading={<Icon name="crown" size={28} color={colors.gold} />}
        explanation={DEFINITIONS.champion}
        onPress={() => openPlays('Champion', record.competitive.wins.filter)}
      />
    </Card>
  );
}
