import { type PlayFormValues, saveGame } from '@tracker/core/library';
import type { Game, ScoringMode } from '@tracker/core/model';
import { selectGame, setScoringMode } from '@tracker/core/playForm';
import { memo, type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { useLibraryView } from '../../../../state/library';
import { useCommand } from '../../../../state/useCommand';
import { Chip } from '../../../../ui/controls/Chip';
import { ChoiceChips } from '../../../../ui/controls/ChoiceChips';
import { FieldError } from '../../../../ui/fields/Field';
import { formatCount, joinDetails } from '../../../../ui/format';
import { Icon } from '../../../../ui/Icon';
import { SCORING_MODE_LABELS, STATUS_LABELS } from '../../../../ui/labels';
import { Card } from '../../../../ui/layout/Card';
import { ListRow } from '../../../../ui/layout/ListRow';
import { Row } from '../../../../ui/layout/Row';
import { GameCover } from '../../../../ui/records/GameCover';
import { Text } from '../../../../ui/Text';
import { spacing } from '../../../../ui/theme';
import { usePlayFormContext } from '../state/contexts';
import { ErrorTarget } from './ErrorTarget';
import { PlayGamePicker } from './PlayGamePicker';
import { RecentGames } from './RecentGames';

export const GameField = memo(function GameField({
  gameId,
  scoringMode,
  expansionIds,
}: Pick<PlayFormValues, 'gameId' | 'scoringMode' | 'expansionIds'>): ReactNode {
  const view = useLibraryView();
  const { isNewPlay, errors, updateValues, closeKeypad } = usePlayFormContext();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [createdGameId, setCreatedGameId] = useState<string>();
  const game = gameId === null ? undefined : view.getGame(gameId);
  const description = joinDetails(
    SCORING_MODE_LABELS[scoringMode],
    expansionIds.length > 0 && formatCount(expansionIds.length, 'expansion'),
  );

  function openPicker(): void {
    closeKeypad();
    setIsPickerOpen(true);
  }

  function changeGame(nextGame: Game): void {
    setIsPickerOpen(false);
    updateValues((values) => selectGame(values, nextGame, { isNewPlay }));
  }

  return (
    <ErrorTarget fieldNames={['gameId']} style={styles.field}>
      <Card>
        <ListRow
          title={game?.name ?? 'Choose a game'}
          description={game && description}
          accessibilityLabel={`Game: ${game ? `${game.name}, ${description}` : 'Choose a game'}`}
          icon={game ? undefined : 'library-big'}
          leading={game && <GameCover game={game} size={40} />}
          trailing={<Icon name="chevron-down" />}
          onPress={openPicker}
        />
      </Card>
      <FieldError message={errors.gameId} />
      {gameId === createdGameId && <DefaultScoringMode gameId={gameId} value={scoringMode} />}
      {game ? <OwnershipPrompt game={game} /> : <RecentGames onSelect={changeGame} />}
      {isPickerOpen && (
        <PlayGamePicker
          onCreate={setCreatedGameId}
          onSelect={changeGame}
          onDismiss={() => setIsPickerOpen(false)}
        />
      )}
    </ErrorTarget>
  );
});

/** A game created in the picker has only a name, so the choice here also becomes its default. */
function DefaultScoringMode({ gameId, value }: { gameId: string; value: ScoringMode }): ReactNode {
  const { updateValues } = usePlayFormContext();
  const runCommand = useCommand();

  async function changeMode(scoringMode: ScoringMode): Promise<void> {
    updateValues((values) => setScoringMode(values, scoringMode));
    await runCommand((transaction) => saveGame(transaction, { id: gameId, scoringMode }));
  }

  return (
    <ChoiceChips
      label="Default scoring mode"
      options={SCORING_MODE_LABELS}
      value={value}
      onChange={changeMode}
    />
  );
}

/** Shown for a game that was created in the picker, until it has a play. */
function OwnershipPrompt({ game }: { game: Game }): ReactNode {
  const view = useLibraryView();
  const runCommand = useCommand();
  if (game.status !== 'not_owned' || view.getGamePlays(game.id).length > 0) return null;
  return (
    <Row isWrapping style={styles.prompt}>
      <Text color="onSurfaceVariant">{STATUS_LABELS.not_owned}</Text>
      <Chip
        label="I own it"
        icon="library-big"
        onPress={() =>
          runCommand((transaction) => saveGame(transaction, { id: game.id, status: 'owned' }))
        }
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
  prompt: { justifyContent: 'space-between' },
});
