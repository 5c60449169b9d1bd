import type { Game } from '@tracker/core/model';
import {
  addParticipant,
  applyPlayerGroup,
  getGroupKey,
  listRecentGroups,
  type PlayerGroup,
  togglePlayer,
} from '@tracker/core/playForm';
import { isWithinPlayerRange } from '@tracker/core/rules';
import { memo, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLibraryView } from '../../../../state/library';
import { useServices } from '../../../../state/services';
import { Chip, ChipRow } from '../../../../ui/controls/Chip';
import { FieldError } from '../../../../ui/fields/Field';
import { formatCount } from '../../../../ui/format';
import { Notice } from '../../../../ui/layout/Notice';
import { spacing } from '../../../../ui/theme';
import { getParticipantName } from '../../participantName';
import { ErrorTarget } from '../fields/ErrorTarget';
import { usePlayFormContext } from '../state/contexts';
import { PlayPlayerPicker } from './PlayPlayerPicker';

interface AddParticipantsProps {
  gameId: string | null;
  /** The play's current players. */
  group: PlayerGroup;
}

export const AddParticipants = memo(function AddParticipants({
  gameId,
  group,
}: AddParticipantsProps): ReactNode {
  const view = useLibraryView();
  const { createId } = useServices();
  const { isNewPlay, errors, updateValues, closeKeypad } = usePlayFormContext();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const game = gameId === null ? undefined : view.findGame(gameId);

  function openPicker(): void {
    closeKeypad();
    setIsPickerOpen(true);
  }

  return (
    <ErrorTarget fieldNames={['participants']} style={styles.section}>
      <View>
        <ChipRow>
          <Chip icon="user-plus" label="Add players" onPress={openPicker} />
          <Chip
            icon="plus"
            label="Add guest"
            onPress={() => updateValues((values) => addParticipant(values, createId(), null))}
          />
        </ChipRow>
        {isNewPlay && <RecentGroups currentGroup={group} />}
      </View>
      <FieldError message={errors.participants} />
      {game && group.length > 0 && !isWithinPlayerRange(game, group.length) && (
        <Notice tone="warning" message={describePlayerLimit(game, group.length)} />
      )}
      {isPickerOpen && (
        <PlayPlayerPicker
          title="Who played?"
          checkedIds={group.filter((playerId) => playerId !== null)}
          onSelect={(id) => updateValues((values) => togglePlayer(values, id, createId))}
          onDismiss={() => setIsPickerOpen(false)}
        />
      )}
    </ErrorTarget>
  );
}, arePropsEqual);

function arePropsEqual(previous: AddParticipantsProps, next: AddParticipantsProps): boolean {
  return previous.gameId === next.gameId && getGroupKey(previous.group) === getGroupKey(next.group);
}

function RecentGroups({ currentGroup }: { currentGroup: PlayerGroup }): ReactNode {
  const view = useLibraryView();
  const { createId } = useServices();
  const { updateValues } = usePlayFormContext();
  const groups = view
    .derive(listRecentGroups)
    .filter((group) => getGroupKey(group) !== getGroupKey(currentGroup));
  if (groups.length === 0) return null;

  return (
    // Once a group is seated the others are unlikely, and take one line.
    <ChipRow role="group" aria-label="Recent groups" isScrollable={currentGroup.length > 1}>
      {groups.map((group) => (
        <Chip
          key={getGroupKey(group)}
          icon="users"
          label={group.map((playerId) => getParticipantName(view, { playerId })).join(', ')}
          onPress={() => updateValues((values) => applyPlayerGroup(values, group, createId))}
        />
      ))}
    </ChipRow>
  );
}

function describePlayerLimit({ name, minPlayers, maxPlayers }: Game, playerCount: number): string {
  const limit =
    maxPlayers !== null && playerCount > maxPlayers
      ? `at most ${formatCount(maxPlayers, 'player')}`
      : `at least ${formatCount(minPlayers ?? 1, 'player')}`;
  return `${name} is for ${limit}. You can still save.`;
}

const styles = StyleSheet.create({ section: { gap: spacing.xs } });
