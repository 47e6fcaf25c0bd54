import { shareUsed, type Usage } from '@cashflow/core/budgets/history';
import type { Pace } from '@cashflow/core/budgets/pace';
import { reachesAlert } from '@cashflow/core/budgets/threshold';
import type { ReactNode } from 'react';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { isOver } from '@/lib/budgets/wording';
import { useColors } from '@/lib/theme/useColors';

interface Props {
  label: string;
  usage: Usage;
  /** Null for a finished period. */
  pace: Pace | null;
  alertPercent?: number | null;
}

export function BudgetBar({ label, usage, pace, alertPercent = null }: Props): ReactNode {
  const colors = useColors();
  const withinLimit = pace && reachesAlert(usage, alertPercent) ? colors.warningBar : colors.incomeBar;
  return (
    <ProgressBar
      label={label}
      fraction={shareUsed(usage)}
      color={isOver(usage) ? colors.expenseBar : withinLimit}
      marker={pace && !isOver(usage) ? pace.evenShare : undefined}
    />
  );
}
