import { codeRequestSchema, signInCodeSchema } from '@cycling/api/auth';
import { type ReactNode, useState } from 'react';
import { z } from 'zod';
import { useRuntime } from '../../context/runtimeContext';
import { Banner, ErrorBanner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { SubmitButton } from '../../ui/forms/SubmitButton';
import { TextField } from '../../ui/forms/TextField';
import { useZodForm } from '../../ui/forms/useZodForm';
import { Row, Stack } from '../../ui/layout';
import { Text } from '../../ui/Text';

/** Mail apps often copy a code with spaces in or around it. */
const codeFormSchema = z.object({
  code: z
    .string()
    .overwrite((text) => text.replace(/\s/g, ''))
    .pipe(signInCodeSchema),
});

function EmailForm({
  defaultEmail,
  onCodeSent,
}: {
  readonly defaultEmail: string;
  readonly onCodeSent: (email: string) => void;
}): ReactNode {
  const runtime = useRuntime();
  const form = useZodForm({
    schema: codeRequestSchema,
    defaultValues: { email: defaultEmail },
    onSubmit: ({ email }) => runtime.requestSignInCode(email).then(() => onCodeSent(email)),
  });
  return (
    <Stack gap="lg">
      <TextField
        form={form}
        name="email"
        label="E-mail address"
        hint="We send you a six-digit code. New here? The same code creates your account."
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        onSubmitEditing={form.submit}
      />
      <SubmitButton form={form} label="Send code" />
    </Stack>
  );
}

function CodeForm({
  email,
  onCancel,
}: {
  readonly email: string;
  readonly onCancel: () => void;
}): ReactNode {
  const runtime = useRuntime();
  const [resendResult, setResendResult] = useState<{ error: unknown } | null>(null);
  const form = useZodForm({
    schema: codeFormSchema,
    defaultValues: { code: '' },
    onSubmit: ({ code }) => {
      setResendResult(null);
      return runtime.signIn(email, code);
    },
  });

  function resendCode(): void {
    form.reset();
    setResendResult(null);
    runtime.requestSignInCode(email).then(
      () => setResendResult({ error: null }),
      (error: unknown) => setResendResult({ error }),
    );
  }

  return (
    <Stack gap="lg">
      <Text>
        We sent a code to <Text variant="strong">{email}</Text>. It works once, for 10 minutes.
      </Text>
      <TextField
        form={form}
        name="code"
        label="Six-digit code"
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        onSubmitEditing={form.submit}
        style={{ fontSize: 26, letterSpacing: 8 }}
      />
      {resendResult &&
        (resendResult.error ? (
          <ErrorBanner error={resendResult.error} />
        ) : (
          <Banner tone="positive" message="A new code is on its way." />
        ))}
      <SubmitButton form={form} label="Sign in" />
      <Row justify="space-between">
        <Button variant="quiet" label="Cancel" onPress={onCancel} />
        <Button variant="quiet" label="Send a new code" onPress={resendCode} />
      </Row>
    </Stack>
  );
}

export function SignInForm(): ReactNode {
  const [{ email, isCodeSent }, setProgress] = useState({ email: '', isCodeSent: false });
  return isCodeSent ? (
    <CodeForm email={email} onCancel={() => setProgress({ email, isCodeSent: false })} />
  ) : (
    <EmailForm
      defaultEmail={email}
      onCodeSent={(sentTo) => setProgress({ email: sentTo, isCodeSent: true })}
    />
  );
}
