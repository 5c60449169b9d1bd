import {
  assignTeams,
  distributeTeams,
  isSameTeam,
  listTeamChoices,
  listTeamNames,
  MIN_TEAM_COUNT,
} from '@tracker/core/playForm';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { useLibraryView } from '../../../../state/library';
import { Chip, ChipRow } from '../../../../ui/controls/Chip';
import { Row } from '../../../../ui/layout/Row';
import { ConfirmDialog } from '../../../../ui/overlays/ConfirmDialog';
import { Text } from '../../../../ui/Text';
import { usePlayFormContext, useValuesContext } from '../state/contexts';
import { getDistinctName } from './distinctName';

const MIN_NAME_WIDTH = 72;

export function TeamsChip(): ReactNode {
  const { closeKeypad } = usePlayFormContext();
  const [isOpen, setIsOpen] = useState(false);

  function openDialog(): void {
    closeKeypad();
    setIsOpen(true);
  }

  return (
    <>
      <Chip label="Teams" onPress={openDialog} />
      {isOpen && <TeamsDialog onDismiss={() => setIsOpen(false)} />}
    </>
  );
}

/** Assigns every participant's team at once. A play with no teams opens split into two. */
function TeamsDialog({ onDismiss }: { onDismiss: () => void }): ReactNode {
  const view = useLibraryView();
  const { participants } = useValuesContext();
  const { updateValues } = usePlayFormContext();
  const [teamNames, setTeamNames] = useState(() => listTeamChoices(participants, MIN_TEAM_COUNT));
  const [teams, setTeams] = useState(() =>
    listTeamNames(participants).length > 0
      ? participants.map(({ team }) => team)
      : distributeTeams(participants.length, teamNames),
  );
  const extendedNames = listTeamChoices(
    participants,
    Math.min(teamNames.length + 1, participants.length),
  );

  function applyTeams(nextTeams: readonly string[]): void {
    updateValues((values) => assignTeams(values, nextTeams));
    onDismiss();
  }

  function setTeam(participantIndex: number, nextTeam: string): void {
    setTeams(teams.map((team, index) => (index === participantIndex ? nextTeam : team)));
  }

  return (
    <ConfirmDialog
      title="Teams"
      message="Choose each player's team."
      confirmLabel="Done"
      onConfirm={() => applyTeams(teams)}
      onDismiss={onDismiss}
    >
      {participants.map((participant, index) => (
        <TeamChoiceRow
          key={participant.id}
          playerName={getDistinctName(view, participant, participants)}
          teamNames={teamNames}
          team={teams[index] ?? ''}
          onChange={(team) => setTeam(index, team)}
        />
      ))}
      <ChipRow>
        {extendedNames.length > teamNames.length && (
          <Chip icon="plus" label="Add team" onPress={() => setTeamNames(extendedNames)} />
        )}
        <Chip icon="x" label="No teams" onPress={() => applyTeams([])} />
      </ChipRow>
    </ConfirmDialog>
  );
}

interface TeamChoiceRowProps {
  playerName: string;
  teamNames: readonly string[];
  team: string;
  onChange: (team: string) => void;
}

function TeamChoiceRow({ playerName, teamNames, team, onChange }: TeamChoiceRowProps): ReactNode {
  return (
    <Row isWrapping gap="xs" role="group" aria-label={playerName}>
      <Text variant="titleMedium" numberOfLines={2} style={styles.name}>
        {playerName}
      </Text>
      <Row isWrapping gap="xs" style={styles.chips}>
        {teamNames.map((teamName) => {
          const isSelected = isSameTeam(teamName, team);
          return (
            <Chip
              key={teamName}
              role="checkbox"
              label={teamName}
              accessibilityLabel={`${teamName}: ${playerName}`}
              isSelected={isSelected}
              onPress={() => onChange(isSelected ? '' : teamName)}
            />
          );
        })}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  name: { flexGrow: 1, flexBasis: MIN_NAME_WIDTH },
  chips: { flexShrink: 1 },
});
