import { sumOfAmounts } from '@cashflow/core/budgets/commitments';
import { outsideBudgets } from '@cashflow/core/budgets/overview';
import { useState, type ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { Group } from '@/components/ui/Group';
import { Money } from '@/components/ui/Money';
import { Row } from '@/components/ui/Row';
import { Sheet } from '@/components/ui/Sheet';
import { useBudgetable } from '@/hooks/useBudgets';
import { useCategoryLook } from '@/hooks/useCategoryLook';
import { useCurrentLedger, useReadOnlyReason } from '@/hooks/useLedgers';
import { moneyLabel } from '@/lib/locale/money';
import { ALL_SPENDING_PARAM, openFigure } from '@/lib/trends/links';
import { openNewBudget } from './navigation';
import type { BudgetsInPeriod } from './useBudgetsIn';

/** What was spent in categories that have no budget, so that "left" is never taken for the whole picture. */
export function OutsideBudgets({ range, progress, spending }: BudgetsInPeriod): ReactNode {
  const ledger = useCurrentLedger();
  const lookOf = useCategoryLook(ledger.id);
  const readOnly = useReadOnlyReason(ledger);
  const mayCoverAll = useBudgetable().includes(null) && !readOnly;
  const [open, setOpen] = useState(false);
  const outside = outsideBudgets(spending, progress);
  if (outside.length === 0) return null;

  const { currency } = ledger;
  const where = progress.some(({ budget }) => budget.categoryId === null)
    ? 'the category budgets'
    : 'every budget';
  const leaveTo = (next: () => void) => (): void => {
    setOpen(false);
    next();
  };
  return (
    <>
      <Group>
        <Row
          title={`${moneyLabel(sumOfAmounts(outside), currency)} outside ${where}`}
          subtitle={`Of ${moneyLabel(sumOfAmounts(spending), currency)} spent in all`}
          onPress={() => setOpen(true)}
        />
      </Group>
      <Sheet
        open={open}
        onClose={() => setOpen(false)}
        title="Without a budget"
        footer={
          mayCoverAll ? (
            <Button
              kind="tonal"
              label="Budget all spending"
              onPress={leaveTo(() => openNewBudget(ALL_SPENDING_PARAM))}
            />
          ) : undefined
        }
      >
        <Group>
          {outside.map(({ categoryId, amountMinor }) => {
            const { name, icon, color } = lookOf(categoryId);
            return (
              <Row
                key={categoryId}
                title={name}
                icon={icon}
                iconColor={color}
                value={<Money amountMinor={amountMinor} currency={currency} />}
                onPress={leaveTo(() => openFigure(range, { type: 'expense', categoryId }))}
              />
            );
          })}
        </Group>
      </Sheet>
    </>
  );
}
