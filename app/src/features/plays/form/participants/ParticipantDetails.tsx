import type { ParticipantValues } from '@tracker/core/library';
import {
  assignTeams,
  getParticipantFieldName,
  removeParticipant,
  setStartPlayer,
  updateParticipant,
} from '@tracker/core/playForm';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../../ui/controls/Button';
import { SwitchRow } from '../../../../ui/controls/SwitchRow';
import { spacing } from '../../../../ui/theme';
import { FormTextField } from '../fields/FormTextField';
import { usePlayFormContext } from '../state/contexts';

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
  const [teamBeforeTyping, setTeamBeforeTyping] = useState<string | null>(null);

  function changeText(text: string): void {
    setTeamBeforeTyping(teamBeforeTyping ?? team);
    updateValues((values) => updateParticipant(values, id, { team: text }));
  }

  // Results move on blur, because a half-typed name can be that of another team.
  function commitTeam(): void {
    if (teamBeforeTyping === null) return;
    setTeamBeforeTyping(null);
    updateValues((values) =>
      assignTeams(
        updateParticipant(values, id, { team: teamBeforeTyping }),
        values.participants.map((participant) => participant.team),
      ),
    );
  }

  return (
    <FormTextField
      fieldName={getParticipantFieldName(id, 'team')}
      label="Team"
      value={team}
      onChange={changeText}
      onBlur={commitTeam}
    />
  );
}

const styles = StyleSheet.create({
  details: { paddingHorizontal: spacing.md, paddingVertical: spacing.xs },
  pair: { flexDirection: 'row', gap: spacing.md, marginVertical: spacing.sm },
  role: { flex: 2 },
  place: { flex: 1 },
});
