import type { ServerConfig } from '@cashflow/core/api/replies';
import { useGlobalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import * as z from 'zod';
import { Button } from '@/components/ui/Button';
import { TextField } from '@/components/forms/TextField';
import { useSubmit } from '@/components/forms/useSubmit';
import { useZodForm } from '@/components/forms/useZodForm';
import { Group } from '@/components/ui/Group';
import { logAs } from '@/lib/feedback/errorLog';
import { serverAddressField } from '@/lib/session/serverAddress';
import { chooseServer, publicApi } from '@/lib/session/signIn';
import { useSession } from '@/lib/session/store';
import { WelcomeFrame } from './WelcomeFrame';

const schema = z.object({ address: serverAddressField });

export function ServerStep({ onDone }: { onDone: () => void }): ReactNode {
  const serverUrl = useSession((session) => session.serverUrl);
  // An invite's link suggests its server. The user still has to connect to it.
  const { server } = useGlobalSearchParams<{ server?: string }>();
  const form = useZodForm(schema, { address: serverUrl ?? server ?? '' });
  const { busy, submit } = useSubmit(form, async ({ address }) => {
    const config = await publicApi(address).get<ServerConfig>('/config').catch(logAs('Reach a server'));
    if (!config?.version)
      return form.setError('address', { message: `No Cashflow server answered at ${address}` });
    await chooseServer(address);
    onDone();
  });

  return (
    <WelcomeFrame title="Your server" message="Cashflow keeps your ledgers on a server that you choose.">
      <Group>
        <TextField
          control={form.control}
          name="address"
          label="Server address"
          placeholder="money.example.com"
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="go"
          onSubmitEditing={submit}
        />
      </Group>
      <Button label="Connect" busy={busy} onPress={submit} />
      {serverUrl ? <Button kind="text" label="Cancel" onPress={onDone} /> : null}
    </WelcomeFrame>
  );
}
