import { lazy, type ReactNode, Suspense, useState } from 'react';

import { formatTimeText, getDeviceClock, parseTimeText } from './dateText';
import { ParsedTextField } from './ParsedTextField';
import type { TextFieldProps } from './TextField';

const ClockModal = lazy(async () => ({ default: (await import('./pickerModals')).ClockModal }));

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
        <Suspense>
          <ClockModal
            value={time}
            onDismiss={() => setIsPickerOpen(false)}
            onConfirm={(pickedTime) => {
              setIsPickerOpen(false);
              onChange(formatTimeText(pickedTime, '24h'));
            }}
          />
        </Suspense>
      )}
    </>
  );
}

function normalizeTimeText(text: string): string | null {
  const time = parseTimeText(text);
  return time && formatTimeText(time, '24h');
}
