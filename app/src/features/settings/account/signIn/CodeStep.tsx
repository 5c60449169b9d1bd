import type { SyncEngine } from '@tracker/core/sync';
import { useFormik } from 'formik';
import type { ReactNode } from 'react';

import { WRITE_FAILED_MESSAGE } from '../../../../state/useCommand';
import { Button } from '../../../../ui/controls/Button';
import { TextField } from '../../../../ui/fields/TextField';
import { Notice } from '../../../../ui/layout/Notice';
import { Row } from '../../../../ui/layout/Row';
import { Screen } from '../../../../ui/layout/Screen';
import { Text } from '../../../../ui/Text';
import { useSingleFlight } from '../../../../ui/useSingleFlight';
import { describeAuthFailure } from '../messages';

interface CodeStepProps {
  engine: SyncEngine;
  email: string;
  /** Called when the code has been used, or the user asks to change the address. */
  onClose: () => void;
}

export function CodeStep({ engine, email, onClose }: CodeStepProps): ReactNode {
  const form = useFormik({
    initialValues: { code: '' },
    onSubmit: async ({ code }, { setFieldError }) => {
      try {
        const result = await engine.signIn(email, code);
        if (result.ok) onClose();
        else setFieldError('code', describeAuthFailure(result.error));
      } catch {
        setFieldError('code', WRITE_FAILED_MESSAGE);
      }
    },
  });
  const submitOnce = useSingleFlight(form.submitForm);

  const resendCode = useSingleFlight(async () => {
    form.resetForm({ status: 'resending' });
    const result = await engine.requestCode(email);
    if (result.ok) form.setStatus('resent');
    else form.setFieldError('code', describeAuthFailure(result.error));
  });

  return (
    <Screen
      title="Sign in"
      footer={
        <Button
          mode="contained"
          label="Sign in"
          isDisabled={form.isSubmitting}
          onPress={submitOnce}
        />
      }
    >
      <Text variant="bodyLarge">
        Enter the code that we sent to <Text variant="titleMedium">{email}</Text>. If it hasn't
        arrived, look in your spam folder.
      </Text>
      <TextField
        label="Code"
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        enterKeyHint="done"
        value={form.values.code}
        error={form.errors.code}
        onChange={(text) => void form.setValues({ code: text.replace(/\D/g, '') })}
        onSubmitEditing={() => void submitOnce()}
      />
      <Row isWrapping>
        <Button mode="outlined" label="Resend code" onPress={resendCode} />
        <Button label="Change email" onPress={onClose} />
      </Row>
      {form.status === 'resent' && (
        <Notice tone="info" message="New code sent. Earlier codes no longer work." />
      )}
    </Screen>
  );
}
