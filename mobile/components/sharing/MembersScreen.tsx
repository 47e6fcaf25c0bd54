import { dateInZone } from '@cashflow/core/calendar/zones';
import { currentPeriod } from '@cashflow/core/ledgers/rhythm';
import type { Ledger } from '@cashflow/core/model/rows';
import { isShared, type Invite } from '@cashflow/core/sharing/members';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { LedgerPill } from '@/components/ledgers/LedgerPill';
import { ROLE_LABELS } from '@/components/ledgers/LedgerRow';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Group } from '@/components/ui/Group';
import { IconButton } from '@/components/ui/IconButton';
import { Note } from '@/components/ui/Note';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { Failure, Loading } from '@/components/ui/States';
import { useCurrentLedger, useUser } from '@/hooks/useLedgers';
import { useMembers } from '@/hooks/useMembers';
import { useServerAction } from '@/hooks/useServerAction';
import { useToday } from '@/hooks/useToday';
import { askToConfirm } from '@/lib/feedback/confirm';
import { dateLabel } from '@/lib/locale/dates';
import { deviceTimeZone } from '@/lib/locale/device';
import { openPaywall } from '@/lib/navigation/paywall';
import { MemberRow } from './MemberRow';
import { MemberTotals } from './MemberTotals';
import { useMovesOut } from './useMovesOut';

export function MembersScreen(): ReactNode {
  const ledger = useCurrentLedger();
  const { data, error, refetch } = useMembers(ledger.id);
  const period = currentPeriod(ledger, useToday(ledger));
  const { data: moves = [] } = useMovesOut(ledger);
  const invite = (): void => (ledger.ownerIsPro ? router.push('/ledger/invite') : openPaywall('sharing'));
  return (
    <Screen
      title="Members"
      accessory={<LedgerPill />}
      footer={
        ledger.role === 'owner' ? (
          <Button icon="account-plus-outline" label="Invite" onPress={invite} />
        ) : (
          <LeaveButton ledger={ledger} />
        )
      }
    >
      {!data && (error ? <Failure error={error} onRetry={refetch} /> : <Loading />)}
      {data && data.members.length > 1 && !ledger.ownerIsPro && (
        <Banner
          tone="warning"
          message="Members cannot open this ledger until you renew Pro."
          action={{ label: 'Renew', onPress: () => openPaywall('sharing') }}
        />
      )}
      {data && (
        <Group>
          {data.members.map((member) => (
            <MemberRow key={member.userId} ledger={ledger} member={member} />
          ))}
        </Group>
      )}
      {data?.members.length === 1 && data.invites.length === 0 && (
        <Note>Only you can see this ledger. Invite someone, and you both see the same figures live.</Note>
      )}
      {data && data.invites.length > 0 && <PendingInvites invites={data.invites} />}
      <MemberTotals
        ledger={ledger}
        range={period}
        title={ledger.rhythm === 'whole' ? 'Spent so far' : 'Spent this month'}
      />
      {(isShared(ledger) || moves.length > 0) && (
        <Group>
          <Row
            icon="folder-move-outline"
            title="Moved out"
            subtitle="What members moved to other ledgers"
            onPress={() => router.push('/ledger/moved')}
          />
        </Group>
      )}
    </Screen>
  );
}

function PendingInvites({ invites }: { invites: Invite[] }): ReactNode {
  const { run } = useServerAction();
  return (
    <>
      <SectionHeading title="Pending invites" />
      <Group>
        {invites.map(({ id, email, role, expiresAt }) => (
          <Row
            key={id}
            title={email}
            subtitle={`${ROLE_LABELS[role]} · until ${dateLabel(dateInZone(new Date(expiresAt), deviceTimeZone()), 'day')}`}
            trailing={
              <IconButton
                icon="close"
                label={`Revoke the invite to ${email}`}
                onPress={() => run((api) => api.delete(`/invites/${id}`))}
              />
            }
          />
        ))}
      </Group>
    </>
  );
}

function LeaveButton({ ledger }: { ledger: Ledger }): ReactNode {
  const user = useUser();
  const { busy, run } = useServerAction();
  async function leave(): Promise<void> {
    const agreed = await askToConfirm({
      title: `Leave ${ledger.name}?`,
      message: 'It is cleared from your devices. To come back you need a new invite.',
      confirmLabel: 'Leave',
      destructive: true,
    });
    if (agreed && (await run((api) => api.delete(`/ledgers/${ledger.id}/members/${user.id}`))))
      router.dismissTo('/');
  }
  return <Button destructive kind="tonal" label="Leave ledger" busy={busy} onPress={leave} />;
}
