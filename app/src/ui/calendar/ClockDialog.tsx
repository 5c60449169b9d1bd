import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatTimeText, getDeviceClock, type TimeOfDay } from '../fields/dateText';
import { Field } from '../fields/Field';
import { Dialog } from '../overlays/Dialog';
import { DialogActions } from '../overlays/DialogActions';
import { Text } from '../Text';
import { MIN_TOUCH_SIZE } from '../theme';
import { CellButton } from './CellButton';

const HOURS = Array.from({ length: 24 }, (_, hours) => hours);
const MINUTES = [0, 5, 10, 15, 20, 25, 30, 35, 40, 45, 50, 55];
const NOON = { hours: 12, minutes: 0 };

interface ClockDialogProps {
  title: string;
  value: TimeOfDay | null;
  onConfirm: (value: TimeOfDay) => void;
  onDismiss: () => void;
}

/** Picks a time to the nearest five minutes. */
export function ClockDialog({ title, value, onConfirm, onDismiss }: ClockDialogProps): ReactNode {
  const [time, setTime] = useState(value ?? NOON);
  const clock = getDeviceClock();

  return (
    <Dialog
      title={title}
      onDismiss={onDismiss}
      actions={
        <DialogActions confirmLabel="Done" onConfirm={() => onConfirm(time)} onCancel={onDismiss} />
      }
    >
      <Text variant="displaySmall" color="primary" style={styles.time}>
        {formatTimeText(time, clock)}
      </Text>
      <NumberGrid
        label="Hour"
        options={HOURS}
        value={time.hours}
        formatOption={(hours) => formatTimeText({ hours, minutes: 0 }, clock).replace(':00', '')}
        onChange={(hours) => setTime({ ...time, hours })}
      />
      <NumberGrid
        label="Minute"
        options={MINUTES}
        value={time.minutes}
        formatOption={(minutes) => `:${String(minutes).padStart(2, '0')}`}
        onChange={(minutes) => setTime({ ...time, minutes })}
      />
    </Dialog>
  );
}

interface NumberGridProps {
  label: string;
  options: readonly number[];
  value: number;
  formatOption: (option: number) => string;
  onChange: (value: number) => void;
}

function NumberGrid({ label, options, value, formatOption, onChange }: NumberGridProps): ReactNode {
  return (
    <Field label={label}>
      <View role="radiogroup" aria-label={label} style={styles.grid}>
        {options.map((option) => (
          <View key={option} style={styles.cell}>
            <CellButton
              role="radio"
              label={formatOption(option)}
              isHighlighted={option === value}
              onPress={() => onChange(option)}
            />
          </View>
        ))}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  time: { textAlign: 'center' },
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: { width: '16.6%', minWidth: MIN_TOUCH_SIZE },
});
