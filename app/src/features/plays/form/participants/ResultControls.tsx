import type { PlayFormValues } from '@tracker/core/library';
import type { CoopResult } from '@tracker/core/model';
import { markWinners, updateAutomaticWinners } from '@tracker/core/playForm';
import { isScoredMode } from '@tracker/core/rules';
import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '../../../../ui/controls/Button';
import { ChoiceChips } from '../../../../ui/controls/ChoiceChips';
import { SwitchRow } from '../../../../ui/controls/SwitchRow';
import { Field } from '../../../../ui/fields/Field';
import { Notice } from '../../../../ui/layout/Notice';
import { spacing } from '../../../../ui/theme';
import { ErrorTarget } from '../fields/ErrorTarget';
import { usePlayFormContext } from '../state/contexts';

const COOP_RESULT_OPTIONS: Record<CoopResult, string> = { win: 'Win', loss: 'Loss' };

type ResultControlsProps = Pick<
  PlayFormValues,
  'scoringMode' | 'coopResult' | 'areTeamResultsShared'
> & { hasTeams: boolean; hasWinnerConflict: boolean };

export const ResultControls = memo(function ResultControls(props: ResultControlsProps): ReactNode {
  const { isNewPlay, errors, updateValues } = usePlayFormContext();
  return (
    <>
      {isScoredMode(props.scoringMode) && (
        <Button
          icon="crown"
          label="Mark winners from scores"
          onPress={() => updateValues((values) => markWinners(values, { isNewPlay }))}
        />
      )}
      {props.hasWinnerConflict && (
        <Notice
          tone="warning"
          message="The best score isn't marked as a win. You can still save."
        />
      )}
      {props.scoringMode === 'coop' && (
        <ErrorTarget fieldNames={['coopResult']} style={styles.coopResult}>
          <Field label="Shared result" error={errors.coopResult}>
            <ChoiceChips
              label="Shared result"
              options={COOP_RESULT_OPTIONS}
              value={props.coopResult}
              onChange={(coopResult) => updateValues((values) => ({ ...values, coopResult }))}
            />
          </Field>
        </ErrorTarget>
      )}
      {props.hasTeams && (
        <SwitchRow
          label="Teams share a score and a win"
          value={props.areTeamResultsShared}
          onChange={(areTeamResultsShared) =>
            updateValues((values) => updateAutomaticWinners({ ...values, areTeamResultsShared }))
          }
        />
      )}
    </>
  );
});

const styles = StyleSheet.create({ coopResult: { marginTop: spacing.md } });
