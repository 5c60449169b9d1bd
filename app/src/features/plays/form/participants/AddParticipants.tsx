import { type Game, toggleItem } from '@tracker/core/model';
import {
  addParticipant,
  applyPlayerGroup,
  getGroupKey,
  listRecentGroups,
  type PlayerGroup,
  resolvePlayerIds,
  selectPlayers,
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
import { TeamsChip } from './Teams';

const MIN_TEAM_PLAY_SIZE = 3;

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
          {group.length >= MIN_TEAM_PLAY_SIZE && <TeamsChip />}
        </ChipRow>
        {isNewPlay && <RecentGroups currentGroup={group} />}
      </View>
      <FieldError message={errors.participants} />
      {game && group.length > 0 && !isWithinPlayerRange(game, group.length) && (
        <Notice tone="warning" message={describePlayerLimit(game, group.length)} />
      )}
      {isPickerOpen && <PlayersDialog group={group} onDismiss={() => setIsPickerOpen(false)} />}
    </ErrorTarget>
  );
}, arePropsEqual);

function arePropsEqual(previous: AddParticipantsProps, next: AddParticipantsProps): boolean {
  return previous.gameId === next.gameId && getGroupKey(previous.group) === getGroupKey(next.group);
}

interface PlayersDialogProps {
  group: PlayerGroup;
  onDismiss: () => void;
}

/** Applies the selection on closing, so a player who is unchecked and checked again keeps their row. */
function PlayersDialog({ group, onDismiss }: PlayersDialogProps): ReactNode {
  const view = useLibraryView();
  const { createId } = useServices();
  const { updateValues } = usePlayFormContext();
  const [checkedIds, setCheckedIds] = useState(() => resolvePlayerIds(view, group));

  function applySelection(): void {
    updateValues((values) => selectPlayers(view, values, checkedIds, createId));
    onDismiss();
  }

  return (
    <PlayPlayerPicker
      title="Who played?"
      checkedIds={checkedIds}
      onSelect={(playerId) => setCheckedIds((current) => toggleItem(current, playerId))}
      onDismiss={applySelection}
    />
  );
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
    // Once a group is selected the others are unlikely, and take one line.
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
