import { doWinnersContradictScores, hasScore, listTeamNames } from '@tracker/core/playForm';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { DeferredMount } from '../../../ui/layout/Deferred';
import { GameField } from './fields/GameField';
import { MoreDetails } from './fields/MoreDetails';
import { PlayedAtFields } from './fields/PlayedAtFields';
import { RecentLocations } from './fields/RecentLocations';
import { TimerCard } from './fields/TimerCard';
import { AddParticipants } from './participants/AddParticipants';
import { FinishingOrderButton } from './participants/FinishingOrder';
import { ParticipantList } from './participants/ParticipantList';
import { ResultControls } from './participants/ResultControls';
import { ScoreSheet } from './scores/ScoreSheet';
import { useValuesContext } from './state/contexts';

/** What most plays need comes first; `MoreDetails` collapses the rest. */
export function PlayFields({ playId }: { playId: string }): ReactNode {
  const values = useValuesContext();
  const { participants, ...playValues } = values;
  const { gameId, scoringMode, timer, sheetLabels } = values;
  const hasParticipants = participants.length > 0;
  const canSetFinishingOrder =
    participants.length > 1 && scoringMode !== 'coop' && !participants.some(hasScore);
  const finishingOrderButton = canSetFinishingOrder && <FinishingOrderButton values={values} />;

  return (
    <>
      {timer && <TimerCard timer={timer} />}
      <GameField gameId={gameId} scoringMode={scoringMode} expansionIds={values.expansionIds} />
      <View role="group" aria-label="Players">
        {hasParticipants && (
          <>
            <ParticipantList playId={playId} values={values} />
            <ResultControls
              scoringMode={scoringMode}
              coopResult={values.coopResult}
              hasTeams={listTeamNames(participants).length > 0}
              hasWinnerConflict={doWinnersContradictScores(values)}
              areTeamResultsShared={values.areTeamResultsShared}
            />
          </>
        )}
        {scoringMode === 'none' && finishingOrderButton}
        <DeferredMount>
          <AddParticipants gameId={gameId} group={participants.map(({ playerId }) => playerId)} />
        </DeferredMount>
      </View>
      <DeferredMount>
        {hasParticipants && sheetLabels.length > 0 && (
          <ScoreSheet gameId={gameId} labels={sheetLabels} participants={participants} />
        )}
        <PlayedAtFields
          initialPlayedAtMs={values.initialPlayedAtMs}
          date={values.date}
          time={values.time}
        />
        <RecentLocations location={values.location} />
        <MoreDetails {...playValues} firstParticipantId={participants[0]?.id}>
          {scoringMode !== 'none' && finishingOrderButton}
        </MoreDetails>
      </DeferredMount>
    </>
  );
}
