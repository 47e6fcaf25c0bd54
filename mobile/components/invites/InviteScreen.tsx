import type { InviteOffer } from '@cashflow/core/sharing/members';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { Screen } from '@/components/ui/Screen';
import { Empty, Failure, Loading } from '@/components/ui/States';
import { useServerQuery } from '@/hooks/useServerQuery';
import { ApiError } from '@/lib/api/client';
import { InviteAnswer } from './InviteAnswer';
import { OpenInPhoneApp } from './OpenInPhoneApp';

const goHome = (): void => router.dismissTo('/');

const CLOSED = {
  accepted: 'This invite has been used',
  revoked: 'This invite was withdrawn',
  expired: 'This invite has expired',
  unknown: 'This invite is not known here',
};

/** The link holds the invite's id, an underscore and its secret. */
export function InviteScreen(): ReactNode {
  const { token } = useLocalSearchParams<{ token: string }>();
  const [id = '', secret] = token.split(/_(.*)/);
  const { data, error, refetch } = useServerQuery<InviteOffer>(
    `/invites/${encodeURIComponent(id)}?secret=${encodeURIComponent(secret ?? '')}`,
  );
  const status = error instanceof ApiError && [400, 404].includes(error.status) ? 'unknown' : data?.status;
  return (
    <Screen title="Invite">
      {!status && (error ? <Failure error={error} onRetry={refetch} /> : <Loading />)}
      {data && status === 'pending' && <InviteAnswer invite={data} secret={secret} onAnswered={goHome} />}
      {status && status !== 'pending' && (
        <Empty
          icon="email-remove-outline"
          title={CLOSED[status]}
          message="If you have not joined yet, ask the ledger’s owner for a new one."
          action={{ label: 'Go to Home', onPress: goHome }}
        />
      )}
      {status === 'pending' && <OpenInPhoneApp token={token} />}
    </Screen>
  );
}
