import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import * as z from 'zod';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { TextField } from '@/components/forms/TextField';
import { useSubmit } from '@/components/forms/useSubmit';
import { useZodForm } from '@/components/forms/useZodForm';
import { Group } from '@/components/ui/Group';
import { useServerConfig } from '@/hooks/useServerQuery';
import { ApiError } from '@/lib/api/client';
import { logError } from '@/lib/feedback/errorLog';
import { showError, showToast } from '@/lib/feedback/toast';
import { requestCode, signInWithCode } from '@/lib/session/signIn';
import { WelcomeFrame } from './WelcomeFrame';

const schema = z.object({
  code: z
    .string()
    .transform((text) => text.normalize('NFKC').replace(/[\s-]/g, ''))
    .pipe(z.string().regex(/^\d{6}$/, 'Enter the six digits of the code')),
});

export function CodeStep({ email, onChangeEmail }: { email: string; onChangeEmail: () => void }): ReactNode {
  const inTerminal = useServerConfig().data?.mailInTerminal;
  const form = useZodForm(schema, { code: '' });
  const { busy, submit } = useSubmit(form, async (values) => {
    try {
      await signInWithCode(email, values.code);
    } catch (error) {
      if (!(error instanceof ApiError) || ![400, 401].includes(error.status)) throw error;
      logError('Check a sign-in code', error);
      form.setError('code', { message: 'Code invalid or expired' }, { shouldFocus: true });
    }
  });

  // A complete code, typed, pasted or filled in by the phone, needs no further tap.
  const { code } = useWatch({ control: form.control });
  const submitIfComplete = useEffectEvent(() => schema.safeParse({ code }).success && submit());
  useEffect(() => void submitIfComplete(), [code]);

  function sendAgain(): void {
    form.reset();
    requestCode(email).then(
      () => showToast('A new code is on its way'),
      (error) => showError(error, sendAgain),
    );
  }

  return (
    <WelcomeFrame
      title="Enter your code"
      message={inTerminal ? `Signing in as ${email}` : `We sent a six-digit code to ${email}`}
    >
      {inTerminal && (
        <Banner
          icon="console"
          message="This server sends no mail. Look for the code in the terminal where it runs."
        />
      )}
      <Group>
        <TextField
          control={form.control}
          name="code"
          label="Code"
          hint={inTerminal === false ? 'Look in your inbox, and in the spam folder.' : undefined}
          autoFocus
          inputMode="numeric"
          autoComplete="one-time-code"
          enterKeyHint="go"
          onSubmitEditing={submit}
        />
      </Group>
      <Button label="Sign in" busy={busy} onPress={submit} />
      <Button compact kind="text" label="Send a new code" onPress={sendAgain} />
      <Button compact kind="text" label="Use another email" onPress={onChangeEmail} />
    </WelcomeFrame>
  );
}
