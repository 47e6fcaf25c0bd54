import { countOf } from '@cashflow/core/text/plural';
import { useState, type ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { Group } from '@/components/ui/Group';
import { Row } from '@/components/ui/Row';
import { askToConfirm } from '@/lib/feedback/confirm';
import { showError } from '@/lib/feedback/toast';
import { answerOffer, signInAsAnother } from '@/lib/session/lifecycle';
import { useSession } from '@/lib/session/store';
import { WelcomeFrame } from './WelcomeFrame';

const ERASE = {
  title: 'Erase this copy?',
  message: 'The server does not have it. Unless another device does, it is gone for good.',
  confirmLabel: 'Erase',
  destructive: true,
};

/** Offers to upload what the device kept from a database that is gone. */
export function KeptCopyScreen(): ReactNode {
  const offer = useSession((session) => session.offer);
  const [busy, setBusy] = useState(false);
  if (!offer) return null;
  const { ledgers, waiting, from, to } = offer;

  async function answer(upload: boolean): Promise<void> {
    if (!upload && !(await askToConfirm(ERASE))) return;
    setBusy(true);
    await answerOffer(upload).catch(showError);
    setBusy(false);
  }

  const whose =
    from && from !== to ? `It was saved by ${from}, and would go to ${to ?? 'this account'}.` : '';
  return (
    <WelcomeFrame
      title="Upload your data?"
      message={`This device kept a copy that the server does not have. ${whose}`.trim()}
    >
      <Group>
        {ledgers.map(({ id, name, isOwn, transactions }) => (
          <Row
            key={id}
            icon={isOwn ? 'book-outline' : 'account-multiple-outline'}
            title={name}
            subtitle={
              isOwn
                ? countOf(transactions, 'transaction')
                : 'Not uploaded. Its owner can, and then invites you again.'
            }
          />
        ))}
        {waiting > 0 && (
          <Row icon="cloud-off-outline" title={`${countOf(waiting, 'change')} not yet synced`} />
        )}
      </Group>
      <Button label="Upload" busy={busy} onPress={() => answer(true)} />
      <Button kind="text" label="Use another account" onPress={signInAsAnother} />
      <Button kind="text" destructive label="Erase this copy" onPress={() => answer(false)} />
    </WelcomeFrame>
  );
}
