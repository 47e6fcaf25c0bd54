import { emailField } from '@cashflow/core/model/fields';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import * as z from 'zod';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { TextField } from '@/components/ui/form/TextField';
import { useSubmit } from '@/components/ui/form/useSubmit';
import { useZodForm } from '@/components/ui/form/useZodForm';
import { Group } from '@/components/ui/Group';
import { Text } from '@/components/ui/Text';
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
  const { notice, serverUrl, expired } = useSession();
  const form = useZodForm(schema, { email });
  const { busy, submit } = useSubmit(form, async (values) => {
    await requestCode(values.email);
    onSent(values.email);
  });

  return (
    <WelcomeFrame
      title="Cashflow"
      message="See where your money goes. Sign in, or start a new account, with your email."
    >
      {notice ? <Banner tone="warning" message={notice} /> : null}
      <Group>
        <TextField
          control={form.control}
          name="email"
          label="Email"
          placeholder="you@example.com"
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
      {expired && <Button kind="text" label="Not now" onPress={goBack} />}
      <Text variant="caption" tone="muted" align="center">
        No password, no advertising, and your data is never sold.
      </Text>
      {Platform.OS !== 'web' && !expired && (
        <Button compact kind="text" icon="server" label={`Server: ${serverUrl}`} onPress={onChangeServer} />
      )}
    </WelcomeFrame>
  );
}
