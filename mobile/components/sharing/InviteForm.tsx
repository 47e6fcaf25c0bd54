import { INVITE_DAYS, inviteSchema, ROLE_POWERS } from '@cashflow/core/sharing/members';
import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import type * as z from 'zod';
import { LedgerPicker } from '@/components/ledgers/LedgerPill';
import { FormPage } from '@/components/forms/FormPage';
import { PickerField } from '@/components/forms/PickerField';
import { TextField } from '@/components/forms/TextField';
import { useZodForm } from '@/components/forms/useZodForm';
import { Group } from '@/components/ui/Group';
import { Note } from '@/components/ui/Note';
import { useDevice } from '@/hooks/useDevice';
import { useCurrentLedger } from '@/hooks/useLedgers';
import { refreshServerQueries, useServerConfig } from '@/hooks/useServerQuery';
import { ApiError } from '@/lib/api/client';
import { logError } from '@/lib/feedback/errorLog';
import { showToast } from '@/lib/feedback/toast';
import { GUEST_ROLES } from './roles';

const CONFLICT = 409;

export function InviteForm(): ReactNode {
  // Held, so that an invite never goes to the ledger that becomes current next.
  const [ledger] = useState(useCurrentLedger());
  const { api } = useDevice();
  const mailInTerminal = useServerConfig().data?.mailInTerminal;
  const form = useZodForm(inviteSchema, { email: '', role: 'editor' });
  const role = useWatch({ control: form.control, name: 'role' });

  async function send(invite: z.output<typeof inviteSchema>): Promise<boolean> {
    try {
      await api.post(`/ledgers/${ledger.id}/invites`, invite);
    } catch (error) {
      if (!(error instanceof ApiError) || error.status !== CONFLICT) throw error;
      logError('Send an invite', error);
      form.setError('email', { message: error.message }, { shouldFocus: true });
      return false;
    }
    void refreshServerQueries();
    showToast(`Invited ${invite.email}`);
    return true;
  }

  return (
    <FormPage
      form={form}
      title="Invite"
      accessory={<LedgerPicker ledger={ledger} />}
      submitLabel="Send invite"
      onSubmit={send}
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
      <Note>
        {mailInTerminal
          ? 'This server sends no mail: they see the invite when they sign in with this address, and its link is in the terminal.'
          : 'They get a link by email.'}{' '}
        The invite lasts {INVITE_DAYS} days, and they do not need Pro.
      </Note>
    </FormPage>
  );
}
