import type { Ledger, Transaction } from '@cashflow/core/model/rows';
import type { ReactNode } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { Banner } from '@/components/ui/Banner';
import { useLedgerQuery } from '@/hooks/useLedgerQuery';
import { useMerchantName } from '@/hooks/useMerchants';
import { importedTwin } from '@/lib/db/joinQueries';
import { dateLabel } from '@/lib/locale/dates';
import { amountRule } from '@/lib/locale/money';
import type { TransactionDraft, TransactionValues } from '@/lib/transactions/transactionDraft';

interface Props {
  ledger: Ledger;
  control: Control<TransactionDraft, unknown, TransactionValues>;
}

/** Says so when the bank has already brought a payment like the one being typed. It never holds up Save. */
export function AlreadyImported({ ledger, control }: Props): ReactNode {
  const [amount, type, date] = useWatch({ control, name: ['amount', 'type', 'date'] });
  const amountMinor = amountRule(ledger.currency).safeParse(amount).data ?? 0;
  const { data: twin } = useLedgerQuery(
    ledger.id,
    ['importedTwin', date, type, amountMinor],
    (scope) => importedTwin(scope, { date, type, amountMinor }),
    { enabled: amountMinor > 0 },
  );
  return twin ? <Warning twin={twin} /> : null;
}

function Warning({ twin }: { twin: Transaction }): ReactNode {
  const name = useMerchantName(twin);
  const where = name ? `${name}, ` : '';
  return (
    <Banner
      icon="bank-check"
      message={`Your bank already brought this amount: ${where}${dateLabel(twin.date, 'day')}.`}
    />
  );
}
