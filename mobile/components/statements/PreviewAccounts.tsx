import { ACCOUNT_KIND_LABELS } from '@cashflow/core/banks/accountKinds';
import type { Ledger } from '@cashflow/core/model/rows';
import type { PreviewAccount } from '@cashflow/core/statements/replies';
import { countOf } from '@cashflow/core/text/plural';
import { useState, type ReactNode } from 'react';
import { AccountSheet, type AccountFields } from '@/components/accounts/AccountSheet';
import { ACCOUNT_ICONS } from '@/components/accounts/icons';
import { Group } from '@/components/ui/Group';
import { Row } from '@/components/ui/Row';
import { useRecords } from '@/hooks/useLedgers';

interface Props {
  ledger: Ledger;
  accounts: readonly PreviewAccount[];
  onChange: (account: AccountFields) => void;
}

/** Among several accounts the usual kind goes unsaid, since it includes cash. */
function factsOf({ name, kind, isNew, rowCount }: PreviewAccount, isOnly: boolean): string {
  const label = ACCOUNT_KIND_LABELS[kind];
  const facts = [
    isNew ? 'New account' : 'Your account',
    label !== name && (isOnly || kind !== 'depository') && label,
    !isOnly && countOf(rowCount, 'row'),
  ];
  return facts.filter(Boolean).join(' · ');
}

/** Whose statement the file is. A file of several accounts names them itself. */
export function PreviewAccounts({ ledger, accounts, onChange }: Props): ReactNode {
  const [open, setOpen] = useState(false);
  const ofFiles = useRecords(ledger.id, 'account').filter(({ connectionId }) => connectionId === null);
  const only = accounts.length === 1 ? accounts[0] : undefined;
  if (accounts.length === 0) return null;
  return (
    <>
      <Group>
        {accounts.map((account, index) => (
          <Row
            key={index}
            icon={ACCOUNT_ICONS[account.kind]}
            iconColor={ledger.color}
            title={account.name}
            subtitle={factsOf(account, !!only)}
            aria-label={`Account, ${account.name}, ${factsOf(account, !!only)}`}
            onPress={only && (() => setOpen(true))}
          />
        ))}
      </Group>
      {only && (
        <AccountSheet
          title="This file’s account"
          open={open}
          onClose={() => setOpen(false)}
          account={only}
          others={ofFiles}
          onSave={({ name, kind }) => {
            setOpen(false);
            onChange({ name, kind });
          }}
        />
      )}
    </>
  );
}
