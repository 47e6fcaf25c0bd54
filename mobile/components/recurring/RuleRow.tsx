import { signedAmount } from '@cashflow/core/transactions/totals';
import type { Ledger, Rule } from '@cashflow/core/model/rows';
import { cadenceLabel, hasEnded } from '@cashflow/core/recurrence/schedule';
import type { ReactNode } from 'react';
import { IconCircle } from '@/components/ui/Icon';
import { Money } from '@/components/ui/Money';
import { Row } from '@/components/ui/Row';
import { useBook } from '@/hooks/useLedgers';
import { useToday } from '@/hooks/useToday';
import { rangeLabel } from '@/lib/locale/dates';
import { categoryOf, UNCATEGORISED } from '@/lib/transactions/wording';

export function RuleRow({
  rule,
  ledger,
  onPress,
}: {
  rule: Rule;
  ledger: Ledger;
  onPress?: () => void;
}): ReactNode {
  const category = categoryOf(rule, useBook(ledger.id));
  const today = useToday(ledger);
  const day = (date: string): string => rangeLabel({ start: date, end: date }, today);
  const { nextRun, endDate } = rule;
  const cadence = endDate ? `${cadenceLabel(rule)} until ${day(endDate)}` : cadenceLabel(rule);
  return (
    <Row
      leading={<IconCircle icon={category?.icon ?? 'autorenew'} color={category?.color} />}
      title={rule.note || (category?.name ?? UNCATEGORISED)}
      subtitle={hasEnded(rule) ? cadence : `${cadence}\n${nextRun <= today ? 'Due' : 'Next'} ${day(nextRun)}`}
      value={
        <Money
          signed
          tone={rule.type === 'income' ? 'income' : 'text'}
          amountMinor={signedAmount(rule)}
          currency={ledger.currency}
        />
      }
      trailing={null}
      onPress={onPress}
    />
  );
}
