import type { Player } from '@tracker/core/model';
import { computeHeadToHead, DEFINITIONS, type Opponent, type PlayCount } from '@tracker/core/stats';
import { type ReactNode, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';

import { useOpenPlays } from '../../../navigation/useOpenPlays';
import { useLibraryView } from '../../../state/library';
import { Button } from '../../../ui/controls/Button';
import { Chip, ChipRow } from '../../../ui/controls/Chip';
import { Touchable } from '../../../ui/controls/Touchable';
import { formatCount, formatNumber } from '../../../ui/format';
import { Card } from '../../../ui/layout/Card';
import { Row } from '../../../ui/layout/Row';
import { Section } from '../../../ui/layout/Section';
import { PlayerPicker } from '../../../ui/records/pickers';
import { PlayerAvatar } from '../../../ui/records/PlayerAvatar';
import { Text } from '../../../ui/Text';

interface HeadToHeadSectionProps {
  player: Player;
  /** The most frequent first, who is shown until another is chosen. */
  opponents: readonly Opponent[];
}

export function HeadToHeadSection({ player, opponents }: HeadToHeadSectionProps): ReactNode {
  const view = useLibraryView();
  const [chosenId, setChosenId] = useState<string>();
  const [isPicking, setIsPicking] = useState(false);
  const headToHead = useMemo(() => {
    const opponent = opponents.find(({ playerId }) => playerId === chosenId) ?? opponents[0];
    return opponent && computeHeadToHead(view, player.id, opponent);
  }, [view, player.id, opponents, chosenId]);
  if (!headToHead) return null;

  return (
    <Section title="Head-to-head" explanation={DEFINITIONS.headToHead}>
      <Card isPadded>
        <Row>
          <WinTally player={player} wins={headToHead.wins} />
          <Text variant="titleLarge" color="onSurfaceVariant">
            vs
          </Text>
          <WinTally player={view.getPlayer(headToHead.playerId)} wins={headToHead.losses} />
        </Row>
        <ChipRow>
          <CountChip label="Together" plays={headToHead.together} />
          <CountChip label="Both won" plays={headToHead.bothWon} />
          <CountChip label="Neither won" plays={headToHead.neitherWon} />
          <CountChip label="Co-op" plays={headToHead.coop.plays} />
          <CountChip label="Co-op wins" plays={headToHead.coop.wins} />
        </ChipRow>
        {opponents.length > 1 && (
          <Button
            mode="contained-tonal"
            label="Choose opponent"
            onPress={() => setIsPicking(true)}
          />
        )}
      </Card>
      {isPicking && (
        <PlayerPicker
          title="Choose opponent"
          items={opponents.map(({ playerId }) => view.getPlayer(playerId))}
          onSelect={({ id }) => {
            setChosenId(id);
            setIsPicking(false);
          }}
          onDismiss={() => setIsPicking(false)}
        />
      )}
    </Section>
  );
}

function WinTally({ player, wins }: { player: Player; wins: PlayCount }): ReactNode {
  const openPlays = useOpenPlays();
  return (
    <Touchable
      aria-label={`${player.name}: ${formatCount(wins.count, 'win')}`}
      onPress={() => openPlays('Head-to-head', wins.filter)}
      style={styles.tally}
    >
      <PlayerAvatar player={player} size={44} />
      <Text variant="displaySmall">{formatNumber(wins.count)}</Text>
      <Text variant="titleSmall" numberOfLines={1}>
        {player.name}
      </Text>
    </Touchable>
  );
}

function CountChip({ label, plays }: { label: string; plays: PlayCount }): ReactNode {
  const openPlays = useOpenPlays();
  if (plays.count === 0) return null;
  return (
    <Chip
      label={`${label}: ${formatNumber(plays.count)}`}
      onPress={() => openPlays(label, plays.filter)}
    />
  );
}

const styles = StyleSheet.create({ tally: { flex: 1, alignItems: 'center' } });
