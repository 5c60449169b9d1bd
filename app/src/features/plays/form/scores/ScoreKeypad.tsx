import { useFocusEffect } from '@react-navigation/native';
import { evaluateSum, getCellText, type ScoreCell, validateScore } from '@tracker/core/playForm';
import { type ReactNode, useCallback } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLibraryView } from '../../../../state/library';
import { interceptBackButton } from '../../../../ui/controls/backButton';
import { IconButton } from '../../../../ui/controls/IconButton';
import { formatNumber, joinDetails } from '../../../../ui/format';
import { Row } from '../../../../ui/layout/Row';
import { Text } from '../../../../ui/Text';
import { spacing } from '../../../../ui/theme';
import { getDistinctName } from '../participants/distinctName';
import { usePlayFormContext, useValuesContext } from '../state/contexts';
import { KeypadKeys } from './KeypadKeys';

interface ScoreKeypadProps {
  cell: ScoreCell;
  saveButton: ReactNode;
}

/** Replaces the system's number pad, which has no minus. It shrinks the form, so it covers no row. */
export function ScoreKeypad({ cell, saveButton }: ScoreKeypadProps): ReactNode {
  const { closeKeypad } = usePlayFormContext();

  // Android's Back closes the keypad first, as it does the system keyboard.
  useFocusEffect(useCallback(() => interceptBackButton(closeKeypad), [closeKeypad]));

  return (
    <View role="group" aria-label="Score keypad" style={styles.keypad}>
      <Row gap="xs">
        <KeypadDisplay cell={cell} />
        <IconButton icon="keyboard-off" label="Hide keypad" onPress={closeKeypad} />
        {saveButton}
      </Row>
      <KeypadKeys cell={cell} />
    </View>
  );
}

function KeypadDisplay({ cell }: { cell: ScoreCell }): ReactNode {
  const view = useLibraryView();
  const values = useValuesContext();
  const participant = values.participants.find(({ id }) => id === cell.participantId);
  return (
    <View style={styles.display}>
      <Text variant="labelMedium" color="onSurfaceVariant" numberOfLines={1}>
        {joinDetails(
          cell.rowIndex !== null && values.sheetLabels[cell.rowIndex],
          participant && getDistinctName(view, participant, values.participants),
        )}
      </Text>
      <RunningSum text={getCellText(values, cell)} />
    </View>
  );
}

function RunningSum({ text }: { text: string }): ReactNode {
  // Text with no digit yet, such as a lone minus, is unfinished rather than wrong.
  const error = /\d/.test(text) ? validateScore(text) : undefined;
  if (error !== undefined) {
    return (
      <Text variant="bodySmall" color="error">
        {error}
      </Text>
    );
  }

  const sum = evaluateSum(text);
  return (
    <Row gap="xs" role="status">
      <Text variant="titleMedium" numberOfLines={1} ellipsizeMode="head" style={styles.expression}>
        {text.replaceAll('-', '−') || 'No score'}
      </Text>
      {sum !== null && (
        <Text variant="titleMedium" color="primary">{`= ${formatNumber(sum)}`}</Text>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  keypad: { gap: spacing.xs },
  display: { flex: 1 },
  expression: { flexShrink: 1 },
});
