import type { Cashflow } from '@cashflow/core/transactions/totals';
import type { Ledger, Role } from '@cashflow/core/model/rows';
import { isShared } from '@cashflow/core/sharing/members';
import type { ReactNode } from 'react';
import { Money } from '@/components/ui/Money';
import { Row, type RowProps } from '@/components/ui/Row';
import { Skeleton } from '@/components/ui/Skeleton';
import { moneyLabel } from '@/lib/locale/money';
import { longestWord } from '@/lib/trends/wording';

export const ROLE_LABELS: Record<Role, string> = { owner: 'Owner', editor: 'Editor', viewer: 'Viewer' };

/** "EUR · Owner", then whatever sets the ledger apart. */
export function ledgerCaption(ledger: Ledger, isDefault = false): string {
  const state = ledger.archivedAt ? 'Archived' : ledger.locked && 'Read-only';
  return [
    ledger.currency,
    ROLE_LABELS[ledger.role],
    isShared(ledger) && 'Shared',
    isDefault && 'Default',
    state,
  ]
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

/** On the narrowest phone. With more, the name would break inside a word. */
const MOST_LETTERS_SIDE_BY_SIDE = 21;

/** A ledger with its net, which is undefined while it loads. */
export function LedgerNetRow({ cashflow, ...row }: Props & { cashflow: Cashflow | undefined }): ReactNode {
  if (!cashflow) return <LedgerRow trailing={null} value={<Skeleton height={16} width={64} />} {...row} />;
  const { currency, name } = row.ledger;
  const figure = moneyLabel(cashflow.netMinor, currency, { signed: true });
  return (
    <LedgerRow
      trailing={null}
      value={<Money signed tone="sign" amountMinor={cashflow.netMinor} currency={currency} />}
      stacked={figure.length + longestWord(name) > MOST_LETTERS_SIDE_BY_SIDE}
      {...row}
    />
  );
}
