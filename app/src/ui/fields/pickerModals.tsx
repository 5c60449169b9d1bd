import type { ReactNode } from 'react';
import {
  DatePickerModal,
  en,
  registerTranslation,
  TimePickerModal,
} from 'react-native-paper-dates';

import { getDeviceClock, type TimeOfDay } from './dateText';

// Month and weekday names follow the device's locale; the labels are English, like the app's.
const { locale } = new Intl.DateTimeFormat().resolvedOptions();
registerTranslation(locale, en);

interface PickerModalProps<Value> {
  value: Value | null;
  onConfirm: (value: Value) => void;
  onDismiss: () => void;
}

export function CalendarModal({ value, onConfirm, onDismiss }: PickerModalProps<Date>): ReactNode {
  return (
    <DatePickerModal
      visible
      mode="single"
      locale={locale}
      saveLabel="Done"
      allowEditing={false}
      date={value ?? undefined}
      onConfirm={({ date }) => (date ? onConfirm(date) : onDismiss())}
      onDismiss={onDismiss}
    />
  );
}

export function ClockModal({ value, ...props }: PickerModalProps<TimeOfDay>): ReactNode {
  return (
    <TimePickerModal
      visible
      locale={locale}
      use24HourClock={getDeviceClock() === '24h'}
      {...value}
      {...props}
    />
  );
}
