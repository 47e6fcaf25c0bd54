import { writableSchemas } from '@cashflow/core/model/writable';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { FormPage } from '@/components/forms/FormPage';
import { TextField } from '@/components/forms/TextField';
import { useZodForm } from '@/components/forms/useZodForm';
import { Group } from '@/components/ui/Group';
import { Row } from '@/components/ui/Row';
import { useDevice } from '@/hooks/useDevice';
import { useUser } from '@/hooks/useLedgers';
import { useSignOut } from '@/hooks/useSignOut';
import { useUpdateUser } from '@/hooks/useUpdateUser';
import { useSession } from '@/lib/session/store';

const schema = writableSchemas.user.pick({ displayName: true });

/** Signing out would erase the copy, which may be the only one when a server is replaced. */
function changeServer(): void {
  useSession.setState({ changingServer: true });
  router.push('/sign-in');
}

export function AccountScreen(): ReactNode {
  const updateUser = useUpdateUser();
  const signOut = useSignOut();
  const { displayName, email } = useUser();
  const serverUrl = useDevice().api.url('');
  const form = useZodForm(schema, { displayName });
  return (
    <FormPage form={form} title="Account" onSubmit={updateUser}>
      <Group>
        <TextField
          control={form.control}
          name="displayName"
          label="Name"
          hint="Members of your shared ledgers see it."
          autoComplete="name"
        />
      </Group>
      <Group>
        <Row icon="email-outline" title="Email" subtitle={email ?? 'Not shared by Apple'} />
        <Row
          icon="server"
          title="Server"
          subtitle={serverUrl}
          onPress={Platform.OS === 'web' ? undefined : changeServer}
        />
      </Group>
      <Group>
        <Row icon="logout" title="Sign out" trailing={null} onPress={signOut} />
        <Row
          destructive
          icon="account-remove-outline"
          title="Delete account"
          onPress={() => router.push('/profile/delete')}
        />
      </Group>
    </FormPage>
  );
}
