import type { SyncEngine } from '@tracker/core/sync';
import { useFormik } from 'formik';
import type { ReactNode } from 'react';

import { Button } from '../../../../ui/controls/Button';
import { TextField } from '../../../../ui/fields/TextField';
import { Screen } from '../../../../ui/layout/Screen';
import { Text } from '../../../../ui/Text';
import { useSingleFlight } from '../../../../ui/useSingleFlight';
import { describeAuthFailure } from '../messages';

interface EmailStepProps {
  engine: SyncEngine;
  initialEmail: string;
  onCodeSent: (email: string) => void;
}

export function EmailStep({ engine, initialEmail, onCodeSent }: EmailStepProps): ReactNode {
  const form = useFormik({
    initialValues: { email: initialEmail },
    onSubmit: async (values, { setFieldError }) => {
      const email = values.email.trim();
      const result = await engine.requestCode(email);
      if (result.ok) onCodeSent(email);
      else setFieldError('email', describeAuthFailure(result.error));
    },
  });
  const submitOnce = useSingleFlight(form.submitForm);

  return (
    <Screen
      title="Sign in"
      footer={
        <Button
          mode="contained"
          label="Send code"
          isDisabled={form.isSubmitting}
          onPress={submitOnce}
        />
      }
    >
      <Text variant="bodyLarge">
        We'll email you a code, so there is no password to remember. If you're new, this creates
        your account.
      </Text>
      <TextField
        label="Email"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
        enterKeyHint="send"
        value={form.values.email}
        error={form.errors.email}
        onChange={(email) => void form.setValues({ email })}
        onSubmitEditing={() => void submitOnce()}
      />
      <Text color="onSurfaceVariant">
        Your plays, games and players are backed up. Cover photos stay on this device.
      </Text>
    </Screen>
  );
}
