import type { Cashflow } from '@cashflow/core/entries/totals';
import type { Ledger, Role } from '@cashflow/core/model/rows';
import type { ReactNode } from 'react';
import { Money } from '@/components/ui/Money';
import { Row, type RowProps } from '@/components/ui/Row';
import { Skeleton } from '@/components/ui/Skeleton';

export const ROLE_LABELS: Record<Role, string> = { owner: 'Owner', editor: 'Editor', viewer: 'Viewer' };

/** "EUR · Owner", then whatever sets the ledger apart. */
export function ledgerCaption(ledger: Ledger, isDefault = false): string {
  const state = ledger.archivedAt ? 'Archived' : ledger.locked && 'Read-only';
  return [ledger.currency, ROLE_LABELS[ledger.role], isDefault && 'Default', state]
    .filter(Boolean)
    .join(' · ');
}

interface Props extends Partial<RowProps> {
  ledger: Ledger;
}

export function LedgerRow({ ledger, ...row }: Props): ReactNode {
  return (
    <Row
      title={ledger.name}
      subtitle={ledgerCaption(ledger)}
      icon={ledger.icon}
      iconColor={ledger.color}
      {...row}
    />
  );
}

export function LedgerNet({ ledger, cashflow }: { ledger: Ledger; cashflow?: Cashflow }): ReactNode {
  if (!cashflow) return <Skeleton height={16} width={64} />;
  return <Money signed tone="sign" amountMinor={cashflow.netMinor} currency={ledger.currency} />;
}
