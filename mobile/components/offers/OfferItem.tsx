import type { Ledger } from '@cashflow/core/model/rows';
import type { Offer } from '@cashflow/core/statements/offers';
import type { ReactNode } from 'react';
import { Decision } from '@/components/review/Decision';
import { Remark } from '@/components/review/Remark';
import { Money } from '@/components/ui/Money';
import { Row } from '@/components/ui/Row';
import { useCategoryLook } from '@/hooks/useCategoryLook';
import { dateLabel } from '@/lib/locale/dates';
import { joinSentence } from '@/lib/transactions/joinWording';

export const OFFER_KINDS = {
  transfer: { title: 'Transfers', icon: 'swap-horizontal' },
  refund: { title: 'Refunds', icon: 'cash-refund' },
  double: { title: 'Counted twice', icon: 'link-variant' },
} as const;

interface Props {
  ledger: Ledger;
  offer: Offer;
  onAnswer: (answer: 'accept' | 'decline', name: string) => void;
}

export function OfferItem({ ledger, offer, onAnswer }: Props): ReactNode {
  const lookOf = useCategoryLook(ledger.id);
  const { kind, rows, categoryId, isUnsure } = offer;
  const [row, other] = rows;
  const nameOf = ({ text, categoryId: filed }: typeof row): string => text || lookOf(filed).name;
  function outcome(): string {
    if (kind === 'refund') return `Lowers ${lookOf(categoryId).name}, and is not income.`;
    if (!other) return `Moved between your accounts, so not ${row.amountMinor > 0 ? 'income' : 'spending'}.`;
    if (kind === 'double') return joinSentence(nameOf(other), other.date, isUnsure);
    return `Arrived as “${nameOf(other)}” on ${dateLabel(other.date, 'day')}.`;
  }
  const name = nameOf(row);
  return (
    <>
      <Row
        title={name}
        subtitle={dateLabel(row.date)}
        value={
          <Money
            signed
            currency={ledger.currency}
            amountMinor={row.amountMinor}
            tone={row.amountMinor > 0 ? 'income' : 'text'}
          />
        }
      />
      <Remark icon={OFFER_KINDS[kind].icon} text={outcome()} asks={isUnsure} />
      <Decision
        about={name}
        no={{ label: 'Leave', onPress: () => onAnswer('decline', name) }}
        yes={{ label: 'Accept', onPress: () => onAnswer('accept', name) }}
      />
    </>
  );
}
