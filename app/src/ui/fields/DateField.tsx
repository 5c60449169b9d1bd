import { type ReactNode, useState } from 'react';

import { CalendarDialog } from '../calendar/CalendarDialog';
import { formatDateText, getDatePattern, isCalendarDate, parseDateText } from './dateText';
import { ParsedTextField } from './ParsedTextField';
import type { TextFieldProps } from './TextField';

/** A date, typed or picked. `value` is `YYYY-MM-DD`, or the text as typed while that is invalid. */
export function DateField(props: TextFieldProps): ReactNode {
  const { label, value, onChange } = props;
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const pattern = getDatePattern();
  const isValid = isCalendarDate(value);

  return (
    <>
      <ParsedTextField
        {...props}
        placeholder={pattern}
        displayText={isValid ? formatDateText(value, pattern) : value}
        parseText={(text) => parseDateText(text, pattern)}
        action={{
          icon: 'calendar',
          label: `Calendar for ${label}`,
          onPress: () => setIsPickerOpen(true),
        }}
      />
      {isPickerOpen && (
        <CalendarDialog
          title={label}
          value={isValid ? value : null}
          onDismiss={() => setIsPickerOpen(false)}
          onSelect={(date) => {
            setIsPickerOpen(false);
            onChange(date);
          }}
        />
      )}
    </>
  );
}
