import { DEFINITIONS, type PlayerHighlights } from '@tracker/core/stats';
import type { ReactNode } from 'react';

import { useOpenScreen } from '../../../navigation/hooks';
import { useOpenPlays } from '../../../navigation/useOpenPlays';
import { useLibraryView } from '../../../state/library';
import { Button } from '../../../ui/controls/Button';
import { FigureRow } from '../../../ui/figures/FigureRow';
import { formatCount, formatWinRecord, joinDetails } from '../../../ui/format';
import { Card } from '../../../ui/layout/Card';
import { Section } from '../../../ui/layout/Section';
import { GameCover } from '../../../ui/records/GameCover';
import { GameRecordRow } from './GameRecordRow';

const PREVIEW_GAME_COUNT = 5;

export function TopGamesCard({ stats }: { stats: PlayerHighlights }): ReactNode {
  const view = useLibraryView();
  const openPlays = useOpenPlays();
  const { favoriteGame, bestGame } = stats;
  return (
    <Card>
      {favoriteGame && (
        <FigureRow
          label="Favourite game"
          description={joinDetails(
            view.getGame(favoriteGame.gameId).name,
            formatCount(favoriteGame.record.plays.count, 'play'),
          )}
          leading={<GameCover game={view.getGame(favoriteGame.gameId)} size={40} />}
          explanation={DEFINITIONS.favoriteGame}
          onPress={() => openPlays('Favourite game', favoriteGame.record.plays.filter)}
        />
      )}
      {bestGame && (
        <FigureRow
          label="Best game"
          description={joinDetails(
            view.getGame(bestGame.gameId).name,
            formatWinRecord(bestGame.record.overall),
          )}
          leading={<GameCover game={view.getGame(bestGame.gameId)} size={40} />}
          explanation={DEFINITIONS.bestGame}
          onPress={() => openPlays('Best game', bestGame.record.overall.plays.filter)}
        />
      )}
    </Card>
  );
}

export function GamesSection({
  stats: { playerId, games },
}: {
  stats: PlayerHighlights;
}): ReactNode {
  const openScreen = useOpenScreen();
  return (
    <Section title="Record by game">
      <Card>
        {games.slice(0, PREVIEW_GAME_COUNT).map((gameRecord) => (
          <GameRecordRow key={gameRecord.gameId} {...gameRecord} />
        ))}
        {games.length > PREVIEW_GAME_COUNT && (
          <Button
            label={`All ${formatCount(games.length, 'game')}`}
            onPress={() => openScreen('PlayerGames', { playerId })}
          />
        )}
      </Card>
    </Section>
  );
}
