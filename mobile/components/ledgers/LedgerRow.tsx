import type { Cashflow } from '@cashflow/core/transactions/totals';
import type { Ledger, Role } from '@cashflow/core/model/rows';
import { isShared } from '@cashflow/core/sharing/members';
import type { ReactNode } from 'react';
import { Money } from '@/components/ui/Money';
import { Row, type RowProps } from '@/components/ui/Row';
import { Skeleton } from '@/components/ui/Skeleton';
import { useToday } from '@/hooks/useToday';
import { headlineOf, periodPhrase } from '@/lib/locale/ledgerWords';
import { moneyLabel } from '@/lib/locale/money';
import { longestWord } from '@/lib/trends/wording';

/** With one line under the name. */
export const LEDGER_ROW_HEIGHT = 65;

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

interface NetProps extends Props {
  /** Undefined while it loads. */
  cashflow: Cashflow | undefined;
  /** Shows the figure that heads the ledger on Home, and says which it is, in place of its net. */
  asOnHome?: boolean;
}

export function LedgerNetRow({ cashflow, asOnHome, ...row }: NetProps): ReactNode {
  const today = useToday(row.ledger);
  if (!cashflow) return <LedgerRow trailing={null} value={<Skeleton height={16} width={64} />} {...row} />;
  const { ledger } = row;
  const { word, field, signed } = headlineOf(asOnHome ? ledger : { rhythm: 'month', isBusiness: false });
  const figure = moneyLabel(cashflow[field], ledger.currency, { signed });
  const caption = asOnHome && `${word} ${periodPhrase(ledger, today)}`;
  return (
    <LedgerRow
      trailing={null}
      value={
        <Money
          signed={signed}
          tone={signed ? 'sign' : 'text'}
          amountMinor={cashflow[field]}
          currency={ledger.currency}
        />
      }
      stacked={figure.length + longestWord(ledger.name) > MOST_LETTERS_SIDE_BY_SIDE}
      subtitle={[ledgerCaption(ledger), caption].filter(Boolean).join('\n')}
      {...row}
    />
  );
}
