import { type ReactNode, useState } from 'react';

import { ClockDialog } from '../calendar/ClockDialog';
import { formatTimeText, getDeviceClock, parseTimeText } from './dateText';
import { ParsedTextField } from './ParsedTextField';
import type { TextFieldProps } from './TextField';

/** A time, typed or picked. `value` is `HH:mm`, or the text as typed while that is invalid. */
export function TimeField(props: TextFieldProps): ReactNode {
  const { label, value, onChange } = props;
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const time = parseTimeText(value);

  return (
    <>
      <ParsedTextField
        {...props}
        displayText={time ? formatTimeText(time, getDeviceClock()) : value}
        parseText={normalizeTimeText}
        action={{
          icon: 'clock',
          label: `Clock for ${label}`,
          onPress: () => setIsPickerOpen(true),
        }}
      />
      {isPickerOpen && (
        <ClockDialog
          title={label}
          value={time}
          onDismiss={() => setIsPickerOpen(false)}
          onConfirm={(pickedTime) => {
            setIsPickerOpen(false);
            onChange(formatTimeText(pickedTime, '24h'));
          }}
        />
      )}
    </>
  );
}

function normalizeTimeText(text: string): string | null {
  const time = parseTimeText(text);
  return time && formatTimeText(time, '24h');
}
