import type { Game } from '@tracker/core/model';
import { computeGameBreakdown, type GameHighlights } from '@tracker/core/stats';
import { type ReactNode, useState } from 'react';

import { useViewQuery } from '../../../state/useViewQuery';
import { Disclosure } from '../../../ui/controls/Disclosure';
import { formatWeekdayDate } from '../../../ui/format';
import { Card } from '../../../ui/layout/Card';
import { Section } from '../../../ui/layout/Section';
import { PlayRow } from '../../plays/history/PlayRow';
import { ExpansionsSection } from './ExpansionsSection';
import { GameFacts } from './GameFacts';
import { RolesSection, StartPlayerCard } from './RolesSection';
import { ScoresSection } from './ScoresSection';
import { TableSizesSection } from './TableSizesSection';
import { WinsSection } from './WinsSection';

interface GameSectionsProps {
  game: Game;
  highlights: GameHighlights;
}

/** The sections of Game Detail that follow its headline figures. */
export function GameSections({ game, highlights }: GameSectionsProps): ReactNode {
  const { plays, recentPlays } = highlights;
  const breakdown = useViewQuery(computeGameBreakdown, game.id);
  const [isExpanded, setIsExpanded] = useState(false);

  return (
    <>
      {plays.count > 0 && (
        <>
          <WinsSection stats={highlights} />
          <ScoresSection stats={breakdown} />
          <Disclosure label="More statistics" isExpanded={isExpanded} onChange={setIsExpanded}>
            <TableSizesSection tableSizes={breakdown.tableSizes} />
            <RolesSection roles={breakdown.roles} />
            {breakdown.startPlayer && <StartPlayerCard record={breakdown.startPlayer} />}
          </Disclosure>
          <Section title="Last plays">
            <Card>
              {recentPlays.map((play) => (
                <PlayRow key={play.id} play={play} title={formatWeekdayDate(play.playedAtMs)} />
              ))}
            </Card>
          </Section>
        </>
      )}
      <ExpansionsSection gameId={game.id} expansions={breakdown.expansions} />
      <GameFacts game={game} plays={plays} costPerPlay={breakdown.costPerPlay} />
    </>
  );
}
