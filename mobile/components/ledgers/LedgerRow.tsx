import type { Cashflow } from '@cashflow/core/entries/totals';
import type { Ledger, Role } from '@cashflow/core/model/rows';
import type { ReactNode } from 'react';
import { Money } from '@/components/ui/Money';
import { Row, type RowProps } from '@/components/ui/Row';
import { Skeleton } from '@/components/ui/Skeleton';
import { moneyLabel } from '@/lib/locale/money';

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

/** The most characters that leave room for a name on the narrowest phone. */
const LONGEST_BESIDE = 12;

/** A ledger with its net, which is undefined while it loads. */
export function LedgerNetRow({ cashflow, ...row }: Props & { cashflow: Cashflow | undefined }): ReactNode {
  if (!cashflow) return <LedgerRow trailing={null} value={<Skeleton height={16} width={64} />} {...row} />;
  const { currency } = row.ledger;
  return (
    <LedgerRow
      trailing={null}
      value={<Money signed tone="sign" amountMinor={cashflow.netMinor} currency={currency} />}
      stacked={moneyLabel(cashflow.netMinor, currency, { signed: true }).length > LONGEST_BESIDE}
      {...row}
    />
  );
}
