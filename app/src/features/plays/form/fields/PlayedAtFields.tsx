import { getLocalDateTime, type PlayedAtValues } from '@tracker/core/playForm';
import { memo, type ReactNode } from 'react';

import { DateField } from '../../../../ui/fields/DateField';
import { FieldPair } from '../../../../ui/fields/Field';
import { TimeField } from '../../../../ui/fields/TimeField';
import { usePlayFormContext } from '../state/contexts';
import { FormTextField } from './FormTextField';

export const PlayedAtFields = memo(function PlayedAtFields(playedAt: PlayedAtValues): ReactNode {
  const { updateValues } = usePlayFormContext();
  const localDateTime = getLocalDateTime(playedAt);
  return (
    <FieldPair>
      <FormTextField
        component={DateField}
        fieldName="date"
        label="Date"
        value={localDateTime.date}
        onChange={(date) => updateValues((values) => ({ ...values, date }))}
      />
      <FormTextField
        component={TimeField}
        fieldName="time"
        label="Time"
        value={localDateTime.time}
        onChange={(time) => updateValues((values) => ({ ...values, time }))}
      />
    </FieldPair>
  );
});
