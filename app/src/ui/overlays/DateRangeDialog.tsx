import { type DateRange, dateRangeInputSchema } from '@tracker/core/rules';
import { FormikProvider, useFormik } from 'formik';
import type { ReactNode } from 'react';

import { DateField } from '../fields/DateField';
import { useFieldBinding, validateWithSchema } from '../fields/formik';
import { Dialog } from './Dialog';
import { DialogActions } from './DialogActions';

interface DateRangeDialogProps {
  title: string;
  range: DateRange;
  /** Receives an ordered range; a date left blank is an open end. */
  onApply: (range: DateRange) => void;
  onDismiss: () => void;
  /** Shortcuts, shown above the fields. */
  children?: ReactNode;
}

export function DateRangeDialog({
  title,
  range,
  onApply,
  onDismiss,
  children,
}: DateRangeDialogProps): ReactNode {
  const form = useFormik({
    initialValues: { from: range.from ?? '', to: range.to ?? '' },
    validate: (values) => validateWithSchema(dateRangeInputSchema, values),
    onSubmit: (values) => onApply(dateRangeInputSchema.parse(values)),
  });

  return (
    <Dialog
      title={title}
      onDismiss={onDismiss}
      actions={
        <DialogActions confirmLabel="Apply" onConfirm={form.submitForm} onCancel={onDismiss} />
      }
    >
      {children}
      <FormikProvider value={form}>
        <RangeFields />
      </FormikProvider>
    </Dialog>
  );
}

function RangeFields(): ReactNode {
  return (
    <>
      <DateField label="Start date" {...useFieldBinding('from')} />
      <DateField label="End date" {...useFieldBinding('to')} />
    </>
  );
}
