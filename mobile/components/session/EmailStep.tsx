import { emailField } from '@cashflow/core/model/fields';
import { usePathname } from 'expo-router';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import * as z from 'zod';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { TextField } from '@/components/forms/TextField';
import { useSubmit } from '@/components/forms/useSubmit';
import { useZodForm } from '@/components/forms/useZodForm';
import { Group } from '@/components/ui/Group';
import { goBack } from '@/lib/navigation/goBack';
import { requestCode } from '@/lib/session/signIn';
import { useSession } from '@/lib/session/store';
import { AppleButton } from './AppleButton';
import { WelcomeFrame } from './WelcomeFrame';

interface Props {
  email: string;
  onSent: (email: string) => void;
  onChangeServer: () => void;
}

const schema = z.object({ email: emailField });

export function EmailStep({ email, onSent, onChangeServer }: Props): ReactNode {
  const { notice, serverUrl, status } = useSession();
  const isInvited = usePathname().startsWith('/invite/');
  const form = useZodForm(schema, { email });
  const { busy, submit } = useSubmit(form, async (values) => {
    await requestCode(values.email);
    onSent(values.email);
  });

  return (
    <WelcomeFrame
      title="Cashflow"
      message={
        isInvited
          ? 'You have been invited to a shared ledger. Sign in to see the invite.'
          : 'See where your money goes. No advertising, and your data is never sold.'
      }
    >
      {notice ? <Banner tone="warning" message={notice} /> : null}
      <Group>
        <TextField
          control={form.control}
          name="email"
          label="Email"
          placeholder="you@example.com"
          hint="New or returning, you sign in with a code."
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="send"
          onSubmitEditing={submit}
        />
      </Group>
      <Button label="Send code" busy={busy} onPress={submit} />
      <AppleButton />
      {status === 'signedIn' && <Button kind="text" label="Not now" onPress={goBack} />}

      {Platform.OS !== 'web' && (
        <Button compact kind="text" icon="server" label={`Server: ${serverUrl}`} onPress={onChangeServer} />
      )}
    </WelcomeFrame>
  );
}
