import { INVITE_DAYS, inviteSchema, ROLE_POWERS } from '@cashflow/core/sharing/members';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { LedgerPicker } from '@/components/ledgers/LedgerPill';
import { FormPage } from '@/components/ui/form/FormPage';
import { PickerField } from '@/components/ui/form/PickerField';
import { TextField } from '@/components/ui/form/TextField';
import { useZodForm } from '@/components/ui/form/useZodForm';
import { Group } from '@/components/ui/Group';
import { Text } from '@/components/ui/Text';
import { useCurrentLedger } from '@/hooks/useLedgers';
import { useServerAction } from '@/hooks/useServerAction';
import { useServerConfig } from '@/hooks/useServerQuery';
import { GUEST_ROLES } from './roles';

export function InviteForm(): ReactNode {
  const ledger = useCurrentLedger();
  const { run } = useServerAction();
  const mailInTerminal = useServerConfig().data?.mailInTerminal;
  const form = useZodForm(inviteSchema, { email: '', role: 'editor' });
  const role = useWatch({ control: form.control, name: 'role' });
  return (
    <FormPage
      form={form}
      title="Invite"
      accessory={<LedgerPicker ledger={ledger} />}
      submitLabel="Send invite"
      onSubmit={(invite) => run((api) => api.post(`/ledgers/${ledger.id}/invites`, invite))}
    >
      <Group>
        <TextField
          control={form.control}
          name="email"
          label="Email"
          placeholder="name@example.com"
          inputMode="email"
          autoCapitalize="none"
          autoCorrect={false}
        />
        <PickerField
          control={form.control}
          name="role"
          label="Role"
          options={GUEST_ROLES}
          hint={`Can ${ROLE_POWERS[role]}.`}
        />
      </Group>
      <Text variant="caption" tone="muted" align="center">
        {mailInTerminal
          ? 'This server sends no mail, so the link is printed in its terminal. They also see the invite when they sign in with this address.'
          : 'They get a link by email.'}{' '}
        It lasts {INVITE_DAYS} days. They do not need Pro.
      </Text>
    </FormPage>
  );
}
