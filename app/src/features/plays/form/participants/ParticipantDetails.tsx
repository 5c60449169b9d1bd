import type { ParticipantValues } from '@tracker/core/library';
import {
  getParticipantFieldName,
  removeParticipant,
  setStartPlayer,
  shareTeamResult,
  updateParticipant,
} from '@tracker/core/playForm';
import { getNameKey } from '@tracker/core/rules';
import { createContext, type ReactNode, use } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../../ui/controls/Button';
import { Chip, ChipRow } from '../../../../ui/controls/Chip';
import { SwitchRow } from '../../../../ui/controls/SwitchRow';
import { spacing } from '../../../../ui/theme';
import { FormTextField } from '../fields/FormTextField';
import { usePlayFormContext } from '../state/contexts';

const DEFAULT_TEAM_NAMES = ['Team A', 'Team B'];

/** The play's team names. A context, so that they do not invalidate the memoized rows. */
export const TeamNamesContext = createContext<readonly string[]>([]);

interface ParticipantDetailsProps {
  participant: ParticipantValues;
  name: string;
  isFirstPlay: boolean;
}

export function ParticipantDetails({
  participant,
  name,
  isFirstPlay,
}: ParticipantDetailsProps): ReactNode {
  const { updateValues } = usePlayFormContext();
  const { id } = participant;

  function setFields(fields: Partial<ParticipantValues>): void {
    updateValues((values) => updateParticipant(values, id, fields));
  }

  function changeStartPlayer(startPlayer: boolean): void {
    if (startPlayer) updateValues((values) => setStartPlayer(values, id));
    else setFields({ startPlayer });
  }

  return (
    <View role="group" aria-label={name} style={styles.details}>
      <TeamField participant={participant} />
      <View style={styles.pair}>
        <View style={styles.role}>
          <FormTextField
            fieldName={getParticipantFieldName(id, 'role')}
            label="Role"
            placeholder="Faction or colour"
            value={participant.role}
            onChange={(role) => setFields({ role })}
          />
        </View>
        <View style={styles.place}>
          <FormTextField
            fieldName={getParticipantFieldName(id, 'place')}
            label="Place"
            inputMode="numeric"
            value={participant.place}
            onChange={(place) => setFields({ place })}
          />
        </View>
      </View>
      <SwitchRow
        label="First time playing"
        value={isFirstPlay}
        onChange={(firstPlay) => setFields({ firstPlay })}
      />
      <SwitchRow
        label="Start player"
        value={participant.startPlayer}
        onChange={changeStartPlayer}
      />
      <Button
        icon="x"
        label="Remove from this play"
        isDestructive
        onPress={() => updateValues((values) => removeParticipant(values, id))}
      />
    </View>
  );
}

function TeamField({ participant: { id, team } }: { participant: ParticipantValues }): ReactNode {
  const { updateValues } = usePlayFormContext();
  const teamNames = [...new Set([...use(TeamNamesContext), ...DEFAULT_TEAM_NAMES])].sort();

  function joinTeam(teamName: string): void {
    updateValues((values) =>
      shareTeamResult(updateParticipant(values, id, { team: teamName }), id),
    );
  }

  return (
    <View>
      <FormTextField
        fieldName={getParticipantFieldName(id, 'team')}
        label="Team"
        value={team}
        onChange={(text) => updateValues((values) => updateParticipant(values, id, { team: text }))}
        // Not on each change: a half-typed name can be that of another team.
        onBlur={() => updateValues((values) => shareTeamResult(values, id))}
      />
      <ChipRow>
        {teamNames.map((teamName) => {
          const isSelected = getNameKey(teamName) === getNameKey(team);
          return (
            <Chip
              key={teamName}
              role="checkbox"
              label={teamName}
              isSelected={isSelected}
              onPress={() => joinTeam(isSelected ? '' : teamName)}
            />
          );
        })}
      </ChipRow>
    </View>
  );
}

const styles = StyleSheet.create({
  details: { paddingHorizontal: spacing.md, paddingVertical: spacing.xs },
  pair: { flexDirection: 'row', gap: spacing.md, marginBottom: spacing.xs },
  role: { flex: 2 },
  place: { flex: 1 },
});
