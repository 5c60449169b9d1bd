import { type NavigationAction, usePreventRemove } from '@react-navigation/native';
import type { Transaction } from '@tracker/core/library';
import { FormikProvider, type FormikValues, useFormik } from 'formik';
import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import type { ZodType } from 'zod';

import { useCommand } from '../state/useCommand';
import { Button } from '../ui/controls/Button';
import { FieldError } from '../ui/fields/Field';
import { validateWithSchema } from '../ui/fields/formik';
import { Screen, type ScreenProps } from '../ui/layout/Screen';
import { ConfirmDialog } from '../ui/overlays/ConfirmDialog';
import { useBlockTouches } from '../ui/overlays/TouchBlocker';
import { useSingleFlight } from '../ui/useSingleFlight';
import { useStackNavigation } from './hooks';

interface FormScreenProps<Values, Output> extends Pick<ScreenProps, 'title' | 'children'> {
  initialValues: Values;
  schema: ZodType<Output>;
  /** The command that stores the validated values. If its write fails, the form stays open. */
  onSave: (transaction: Transaction, output: Output) => void;
  /** Leaves the screen. Called once, after the write is durable. */
  onSaved: () => void;
}

/** A Formik form as a screen: Save in the footer, and a question before changes are discarded. */
export function FormScreen<Values extends FormikValues, Output>({
  title,
  initialValues,
  schema,
  onSave,
  onSaved,
  children,
}: FormScreenProps<Values, Output>): ReactNode {
  const navigation = useStackNavigation();
  const runCommand = useCommand();
  const blockTouches = useBlockTouches();
  const [isSaved, setIsSaved] = useState(false);
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();

  const form = useFormik({
    initialValues,
    validate: (values) => validateWithSchema(schema, values),
    onSubmit: async (values) => {
      setIsSaved(await runCommand((transaction) => onSave(transaction, schema.parse(values))));
    },
  });
  const submitOnce = useSingleFlight(form.submitForm);

  usePreventRemove(form.dirty && !isSaved, ({ data }) => setBlockedAction(data.action));

  // Leaving waits for the render that lifts the guard above.
  const leaveScreen = useEffectEvent(() => {
    blockTouches();
    onSaved();
  });
  useEffect(() => {
    if (isSaved) leaveScreen();
  }, [isSaved]);

  return (
    <Screen
      title={title}
      footer={
        <>
          {form.submitCount > 0 && !form.isValid && (
            <FieldError message="Not saved yet: check the marked fields." />
          )}
          <Button mode="contained" label="Save" onPress={submitOnce} />
        </>
      }
    >
      <FormikProvider value={form}>{children}</FormikProvider>
      {blockedAction && (
        <ConfirmDialog
          title="Discard changes?"
          message="What you entered here hasn't been saved."
          confirmLabel="Discard"
          cancelLabel="Keep editing"
          isDestructive
          onConfirm={() => navigation.dispatch(blockedAction)}
          onDismiss={() => setBlockedAction(undefined)}
        />
      )}
    </Screen>
  );
}
