import type { PlayFormValues } from '@tracker/core/library';
import { setDuration, setScoringMode } from '@tracker/core/playForm';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLibraryView } from '../../../../state/library';
import { ChoiceChips } from '../../../../ui/controls/ChoiceChips';
import { Disclosure } from '../../../../ui/controls/Disclosure';
import { SwitchRow } from '../../../../ui/controls/SwitchRow';
import { Field, FieldPair } from '../../../../ui/fields/Field';
import { joinDetails } from '../../../../ui/format';
import { SCORING_MODE_LABELS } from '../../../../ui/labels';
import { Text } from '../../../../ui/Text';
import { spacing } from '../../../../ui/theme';
import { AddScoreSheetButton } from '../scores/AddScoreSheetButton';
import { usePlayFormContext } from '../state/contexts';
import { useExpandedState } from '../state/useExpandedState';
import { ExpansionsField } from './ExpansionsField';
import { FormTextField } from './FormTextField';

const FIELD_NAMES = ['expansionIds', 'duration', 'location', 'variant', 'notes'];

interface MoreDetailsProps extends Omit<PlayFormValues, 'participants'> {
  firstParticipantId: string | undefined;
  /** Further controls, after the fields. */
  children: ReactNode;
}

export const MoreDetails = memo(function MoreDetails(props: MoreDetailsProps): ReactNode {
  const { duration, location, variant, notes, resultIgnored } = props;
  const { isExpanded, setIsExpanded, containerRef } = useExpandedState(FIELD_NAMES);
  const summary = joinDetails(
    resultIgnored && 'Not counted',
    duration && `${duration} min`,
    location,
    variant,
    notes,
  );

  return (
    <View ref={containerRef} collapsable={false}>
      <Disclosure label="More details" isExpanded={isExpanded} onChange={setIsExpanded}>
        <DetailFields {...props} />
      </Disclosure>
      {!isExpanded && (
        <Text color="onSurfaceVariant" numberOfLines={2}>
          {summary || 'Duration, location, expansions, scoring mode, notes'}
        </Text>
      )}
    </View>
  );
});

function DetailFields({ firstParticipantId, children, ...fields }: MoreDetailsProps): ReactNode {
  const { updateValues } = usePlayFormContext();
  const view = useLibraryView();
  const game = fields.gameId === null ? undefined : view.getGame(fields.gameId);

  function setFields(changedFields: Partial<PlayFormValues>): void {
    updateValues((values) => ({ ...values, ...changedFields }));
  }

  return (
    <View style={styles.fields}>
      {game && (
        <ExpansionsField key={game.id} gameId={game.id} expansionIds={fields.expansionIds} />
      )}
      <FieldPair>
        <FormTextField
          fieldName="duration"
          label="Duration (minutes)"
          inputMode="numeric"
          placeholder={fields.timer ? 'From the timer' : undefined}
          value={fields.duration}
          onChange={(duration) => updateValues((values) => setDuration(values, duration))}
        />
        <FormTextField
          fieldName="location"
          label="Location"
          value={fields.location}
          onChange={(location) => setFields({ location })}
        />
      </FieldPair>
      <Field label="Scoring mode">
        <ChoiceChips
          label="Scoring mode"
          options={SCORING_MODE_LABELS}
          value={fields.scoringMode}
          onChange={(mode) => updateValues((values) => setScoringMode(values, mode))}
        />
      </Field>
      <FormTextField
        fieldName="variant"
        label="Variant"
        placeholder="Map, scenario or house rule"
        value={fields.variant}
        onChange={(variant) => setFields({ variant })}
      />
      <FormTextField
        fieldName="notes"
        label="Notes"
        multiline
        value={fields.notes}
        onChange={(notes) => setFields({ notes })}
      />
      <SwitchRow
        label="Don't count the result"
        description="For a taught or abandoned game. It still counts as a play."
        value={fields.resultIgnored}
        onChange={(resultIgnored) => setFields({ resultIgnored })}
      />
      {fields.sheetLabels.length === 0 && firstParticipantId !== undefined && (
        <AddScoreSheetButton game={game} firstParticipantId={firstParticipantId} />
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ fields: { gap: spacing.md } });
