import { ROLE_POWERS, type InviteOffer } from '@cashflow/core/sharing/members';
import type { ReactNode } from 'react';
import { Button, ButtonPair } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Empty } from '@/components/ui/States';
import { useDevice } from '@/hooks/useDevice';
import { useServerAction } from '@/hooks/useServerAction';

interface Props {
  invite: InviteOffer;
  /** From the invite's link. Without it, the user must have the invited address. */
  secret?: string;
  onAnswered?: () => void;
}

export function InviteAnswer({ invite, secret = '', onAnswered }: Props): ReactNode {
  const device = useDevice();
  const { busy, run } = useServerAction();
  const path = `/invites/${invite.id}`;

  async function accept(): Promise<void> {
    if (!(await run((api) => api.post(`${path}/accept`, { secret })))) return;
    device.chooseLedger(invite.ledgerId);
    onAnswered?.();
  }
  async function decline(): Promise<void> {
    if (await run((api) => api.delete(`${path}?secret=${encodeURIComponent(secret)}`))) onAnswered?.();
  }

  return (
    <Card wash={invite.ledgerColor}>
      <Empty
        icon={invite.ledgerIcon}
        iconColor={invite.ledgerColor}
        title={`${invite.ownerName} invited you to ${invite.ledgerName}`}
        message={`You will be able to ${ROLE_POWERS[invite.role]}.`}
      />
      <ButtonPair secondary={{ label: 'Decline', onPress: decline }}>
        <Button label="Accept" busy={busy} onPress={accept} />
      </ButtonPair>
    </Card>
  );
}
