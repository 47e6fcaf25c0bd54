import type { Ledger } from '@cashflow/core/model/rows';
import type { GuestRole, Member } from '@cashflow/core/sharing/members';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ROLE_LABELS } from '@/components/ledgers/LedgerRow';
import { askToConfirm } from '@/components/ui/confirm';
import { PickerRow } from '@/components/ui/form/PickerField';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { useUser } from '@/hooks/useLedgers';
import { useServerAction } from '@/hooks/useServerAction';
import { GUEST_ROLES } from './roles';

export function MemberRow({ ledger, member }: { ledger: Ledger; member: Member }): ReactNode {
  const { run } = useServerAction();
  const { userId, displayName, email, role } = member;
  const path = `/ledgers/${ledger.id}/members/${userId}`;
  const person = {
    icon: 'account',
    iconColor: ledger.color,
    title: userId === useUser().id ? `${displayName} (you)` : displayName,
    subtitle: email ?? undefined,
  };
  if (ledger.role !== 'owner' || role === 'owner') return <Row {...person} value={ROLE_LABELS[role]} />;

  async function remove(): Promise<void> {
    const agreed = await askToConfirm({
      title: `Remove ${displayName}?`,
      message: `They lose access to ${ledger.name} at once. The transactions they added stay.`,
      confirmLabel: 'Remove',
      destructive: true,
    });
    if (agreed) await run((api) => api.delete(path));
  }

  return (
    <View>
      <Row
        {...person}
        trailing={
          <IconButton icon="account-remove-outline" label={`Remove ${displayName}`} onPress={remove} />
        }
      />
      <PickerRow<GuestRole>
        label={`Role of ${displayName}`}
        options={GUEST_ROLES}
        value={role}
        onChange={(chosen) => run((api) => api.put(path, { role: chosen }))}
      />
    </View>
  );
}
