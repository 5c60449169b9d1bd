import type { Game } from '@tracker/core/model';
import { DEFINITIONS, type PlayCount } from '@tracker/core/stats';
import type { ReactNode } from 'react';

import { useOpenPlays } from '../../../navigation/useOpenPlays';
import { FigureRow } from '../../../ui/figures/FigureRow';
import { formatDate } from '../../../ui/format';
import { SCORING_MODE_LABELS } from '../../../ui/labels';
import { Card } from '../../../ui/layout/Card';
import { FactList } from '../../../ui/layout/FactList';
import { Section } from '../../../ui/layout/Section';
import { Text } from '../../../ui/Text';

/** A price is stored without a currency. */
const priceFormatter = new Intl.NumberFormat(undefined, { minimumFractionDigits: 2 });

interface GameFactsProps {
  game: Game;
  plays: PlayCount;
  costPerPlay: string | null;
}

export function GameFacts({ game, plays, costPerPlay }: GameFactsProps): ReactNode {
  const { scoringMode, acquiredOn, pricePaid, scoreSheetRows, notes } = game;
  const openPlays = useOpenPlays();
  return (
    <>
      <Section title="Details">
        <FactList
          facts={{
            'Scoring mode': SCORING_MODE_LABELS[scoringMode],
            'Score sheet': scoreSheetRows?.join(', ') ?? null,
            Acquired: acquiredOn && formatDate(acquiredOn),
            'Price paid': pricePaid && priceFormatter.format(Number(pricePaid)),
          }}
        />
      </Section>
      {costPerPlay !== null && (
        <Card>
          <FigureRow
            label="Cost per play"
            value={priceFormatter.format(Number(costPerPlay))}
            explanation={DEFINITIONS.costPerPlay}
            onPress={() => openPlays('Cost per play', plays.filter)}
          />
        </Card>
      )}
      {notes !== null && (
        <Section title="Notes">
          <Card isPadded>
            <Text variant="bodyLarge" selectable>
              {notes}
            </Text>
          </Card>
        </Section>
      )}
    </>
  );
}
