import type { ParticipantValues } from '@tracker/core/library';
import { changePlayer } from '@tracker/core/playForm';
import { type ReactNode, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useLibraryView } from '../../../../state/library';
import { Touchable } from '../../../../ui/controls/Touchable';
import { joinDetails } from '../../../../ui/format';
import { PlayerAvatar } from '../../../../ui/records/PlayerAvatar';
import { Text } from '../../../../ui/Text';
import { MIN_TOUCH_SIZE, spacing } from '../../../../ui/theme';
import { useAnnouncement } from '../../../../ui/useAnnouncement';
import { usePlayFormContext } from '../state/contexts';
import { PlayPlayerPicker } from './PlayPlayerPicker';

/** Scaled with the text, so that large text moves the row's other controls to a second line. */
const MIN_WIDTH = 104;

interface PlayerButtonProps {
  participant: ParticipantValues;
  name: string;
  isFirstPlay: boolean;
}

/** A row's player, above a summary of the collapsed details. Pressing it changes the player. */
export function PlayerButton({ participant, name, isFirstPlay }: PlayerButtonProps): ReactNode {
  const view = useLibraryView();
  const { fontScale } = useWindowDimensions();
  const { isNewPlay, updateValues, closeKeypad } = usePlayFormContext();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { playerId, startPlayer, place, team, role } = participant;
  const summary = joinDetails(
    startPlayer && 'Starts',
    isFirstPlay && 'First time',
    place.trim() && `Place ${place}`,
    team.trim(),
    role.trim(),
  );
  useAnnouncement(isNewPlay && startPlayer ? `${name} starts` : undefined);

  function openPicker(): void {
    closeKeypad();
    setIsPickerOpen(true);
  }

  function selectPlayer(nextPlayerId: string | null): void {
    setIsPickerOpen(false);
    updateValues((values) => changePlayer(values, participant, nextPlayerId));
  }

  return (
    <>
      <Touchable
        aria-label={[name, summary, 'change player'].filter(Boolean).join(', ')}
        onPress={openPicker}
        style={[styles.button, { minWidth: MIN_WIDTH * fontScale }]}
      >
        <PlayerAvatar player={playerId === null ? null : view.getPlayer(playerId)} size={32} />
        <View style={styles.text}>
          <Text variant="titleMedium" numberOfLines={1}>
            {name}
          </Text>
          {summary !== '' && (
            <Text
              variant={startPlayer ? 'labelMedium' : 'bodySmall'}
              color={startPlayer ? 'primary' : 'onSurfaceVariant'}
              numberOfLines={2}
            >
              {summary}
            </Text>
          )}
        </View>
      </Touchable>
      {isPickerOpen && (
        <PlayPlayerPicker
          title={`Replace ${name}`}
          onSelect={selectPlayer}
          onSelectGuest={playerId === null ? undefined : () => selectPlayer(null)}
          onDismiss={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: MIN_TOUCH_SIZE,
    paddingRight: spacing.xs,
  },
  text: { flex: 1 },
});
