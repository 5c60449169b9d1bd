import type { ParticipantValues } from '@tracker/core/library';
import { getParticipantFieldName, setWinner } from '@tracker/core/playForm';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Touchable } from '../../../../ui/controls/Touchable';
import { FieldError } from '../../../../ui/fields/Field';
import { Icon } from '../../../../ui/Icon';
import { MIN_TOUCH_SIZE, spacing, useAppTheme } from '../../../../ui/theme';
import { ErrorTarget } from '../fields/ErrorTarget';
import { ScoreInput } from '../scores/ScoreInput';
import { usePlayFormContext } from '../state/contexts';
import { useExpandedState } from '../state/useExpandedState';
import { ParticipantDetails } from './ParticipantDetails';
import { PlayerButton } from './PlayerButton';

const SCORE_INPUT_WIDTH = 76;
const CROWN_DISC_SIZE = 32;
const ROW_FIELDS = ['playerId', 'score'] as const;
const DETAIL_FIELDS = ['team', 'role', 'place'] as const;

interface ParticipantRowProps {
  participant: ParticipantValues;
  name: string;
  isFirstPlay: boolean;
  hasDivider: boolean;
  hasScoreInput: boolean;
  hasWinnerToggle: boolean;
}

export const ParticipantRow = memo(function ParticipantRow({
  participant,
  name,
  isFirstPlay,
  hasDivider,
  hasScoreInput,
  hasWinnerToggle,
}: ParticipantRowProps): ReactNode {
  const { colors } = useAppTheme();
  const { errors } = usePlayFormContext();
  const rowFieldNames = ROW_FIELDS.map((field) => getParticipantFieldName(participant.id, field));
  const messages = rowFieldNames.flatMap((fieldName) => errors[fieldName] ?? []);
  const { isExpanded, setIsExpanded, containerRef } = useExpandedState(
    DETAIL_FIELDS.map((field) => getParticipantFieldName(participant.id, field)),
  );
  const isWinner = hasWinnerToggle && participant.isWinner;

  return (
    <View
      ref={containerRef}
      collapsable={false}
      style={hasDivider && [styles.divider, { borderColor: colors.outlineVariant }]}
    >
      <ErrorTarget
        fieldNames={rowFieldNames}
        style={isWinner && { backgroundColor: colors.goldContainer }}
      >
        <View style={styles.row}>
          <PlayerButton participant={participant} name={name} isFirstPlay={isFirstPlay} />
          {hasWinnerToggle && <WinnerToggle participant={participant} name={name} />}
          {hasScoreInput && (
            <ScoreInput
              participantId={participant.id}
              rowIndex={null}
              label={`Score for ${name}`}
              text={participant.score}
              width={SCORE_INPUT_WIDTH}
            />
          )}
          <Touchable
            aria-label={`Details for ${name}`}
            aria-expanded={isExpanded}
            onPress={() => setIsExpanded(!isExpanded)}
            style={styles.iconTarget}
          >
            <Icon name={isExpanded ? 'chevron-up' : 'ellipsis-vertical'} />
          </Touchable>
        </View>
        {messages.map((message) => (
          <View key={message} style={styles.error}>
            <FieldError message={message} />
          </View>
        ))}
      </ErrorTarget>
      {isExpanded && (
        <ParticipantDetails participant={participant} name={name} isFirstPlay={isFirstPlay} />
      )}
    </View>
  );
});

function WinnerToggle({
  participant: { id, isWinner },
  name,
}: Pick<ParticipantRowProps, 'participant' | 'name'>): ReactNode {
  const { colors } = useAppTheme();
  const { updateValues } = usePlayFormContext();
  return (
    <Touchable
      role="checkbox"
      aria-label={`Winner: ${name}`}
      aria-checked={isWinner}
      onPress={() => updateValues((values) => setWinner(values, id, !isWinner))}
      style={styles.iconTarget}
    >
      <View style={[styles.crownDisc, isWinner && { backgroundColor: colors.gold }]}>
        <Icon name="crown" color={isWinner ? colors.goldContainer : colors.outline} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  divider: { borderTopWidth: 1 },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    // Four rows and Mark winners fit above the keypad on a 640-point screen.
    paddingVertical: spacing.xs / 2,
    paddingLeft: spacing.md,
  },
  iconTarget: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  crownDisc: {
    width: CROWN_DISC_SIZE,
    height: CROWN_DISC_SIZE,
    borderRadius: CROWN_DISC_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  error: { paddingHorizontal: spacing.md, paddingBottom: spacing.sm },
});
