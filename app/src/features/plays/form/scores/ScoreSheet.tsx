import type { ParticipantValues } from '@tracker/core/library';
import { computeSheetTotal, renameSheetRow } from '@tracker/core/playForm';
import { memo, type ReactNode } from 'react';
import { ScrollView, StyleSheet, TextInput, useWindowDimensions, View } from 'react-native';

import { useLibraryView } from '../../../../state/library';
import { Field } from '../../../../ui/fields/Field';
import { formatNumber, NO_VALUE } from '../../../../ui/format';
import { Card } from '../../../../ui/layout/Card';
import { Row } from '../../../../ui/layout/Row';
import { Text } from '../../../../ui/Text';
import { MIN_TOUCH_SIZE, spacing, useAppTheme } from '../../../../ui/theme';
import { ErrorTarget } from '../fields/ErrorTarget';
import { getDistinctName } from '../participants/distinctName';
import { usePlayFormContext } from '../state/contexts';
import { ScoreInput } from './ScoreInput';
import { SheetRowControls } from './SheetRowControls';

// Four players fit a 360-point screen without scrolling sideways.
const LABEL_WIDTH = 84;
const CELL_WIDTH = 52;

interface ScoreSheetProps {
  gameId: string | null;
  labels: readonly string[];
  participants: readonly ParticipantValues[];
}

/** A grid of rows by participants, whose column totals become the scores. */
export function ScoreSheet({ gameId, labels, participants }: ScoreSheetProps): ReactNode {
  const view = useLibraryView();
  const { errors } = usePlayFormContext();
  const columns = participants.map((participant) => ({
    ...participant,
    name: getDistinctName(view, participant, participants),
    total: computeSheetTotal(participant.sheetScores),
  }));

  return (
    <ErrorTarget fieldNames={['scoreSheet']} role="group" aria-label="Score sheet">
      <Field label="Score sheet" error={errors.scoreSheet}>
        <Card>
          <ScrollView
            horizontal
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.grow}
          >
            <View style={styles.grid}>
              <TextRow label="" cells={columns.map(({ name }) => name)} />
              {labels.map((label, rowIndex) => (
                <Row key={rowIndex} gap="xs" style={styles.inputRow}>
                  <LabelInput label={label} rowIndex={rowIndex} />
                  {columns.map(({ id, name, sheetScores }) => (
                    <ScoreInput
                      key={id}
                      participantId={id}
                      rowIndex={rowIndex}
                      label={`${label} for ${name}`}
                      text={sheetScores[rowIndex] ?? ''}
                      width={CELL_WIDTH}
                    />
                  ))}
                </Row>
              ))}
              <TextRow
                label="Total"
                cells={columns.map(({ total }) =>
                  total === null ? NO_VALUE : formatNumber(total),
                )}
              />
            </View>
          </ScrollView>
        </Card>
      </Field>
      <SheetRowControls
        gameId={gameId}
        labels={labels}
        hasLastRowScores={participants.some(({ sheetScores }) => sheetScores[labels.length - 1])}
      />
    </ErrorTarget>
  );
}

function TextRow({ label, cells }: { label: string; cells: readonly string[] }): ReactNode {
  const { colors } = useAppTheme();
  const { fontScale } = useWindowDimensions();
  return (
    <Row gap="xs" style={[styles.textRow, { backgroundColor: colors.surfaceVariant }]}>
      <Text variant="titleSmall" style={[styles.grow, { width: LABEL_WIDTH * fontScale }]}>
        {label}
      </Text>
      {cells.map((cell, index) => (
        <Text
          key={index}
          variant="titleSmall"
          numberOfLines={1}
          style={[styles.textCell, { width: CELL_WIDTH * fontScale }]}
        >
          {cell}
        </Text>
      ))}
    </Row>
  );
}

interface LabelInputProps {
  label: string;
  rowIndex: number;
}

const LabelInput = memo(function LabelInput({ label, rowIndex }: LabelInputProps): ReactNode {
  const { colors, fonts } = useAppTheme();
  const { fontScale } = useWindowDimensions();
  const { updateValues, closeKeypad } = usePlayFormContext();
  const { fontFamily, fontSize } = fonts.bodyMedium;
  return (
    <TextInput
      aria-label={`Name of row ${rowIndex + 1}`}
      value={label}
      onFocus={closeKeypad}
      onChangeText={(text) => updateValues((values) => renameSheetRow(values, rowIndex, text))}
      style={[
        styles.labelInput,
        { width: LABEL_WIDTH * fontScale, fontFamily, fontSize, color: colors.onSurface },
      ]}
    />
  );
});

const styles = StyleSheet.create({
  grow: { flexGrow: 1 },
  grid: { flexGrow: 1, gap: spacing.xs },
  inputRow: { paddingHorizontal: spacing.sm },
  textRow: { padding: spacing.sm },
  textCell: { textAlign: 'center' },
  labelInput: { flexGrow: 1, minHeight: MIN_TOUCH_SIZE, padding: 0 },
});
