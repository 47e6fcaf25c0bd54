import type { Forecast } from '@cashflow/core/budgets/forecast';
import { shareUsed, type Usage } from '@cashflow/core/budgets/history';
import { reachesAlert } from '@cashflow/core/budgets/threshold';
import type { ReactNode } from 'react';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { isOver } from '@/lib/budgets/wording';
import { useColors } from '@/lib/theme/useColors';

interface Props {
  label: string;
  usage: Usage;
  /** These two are for a period that is still running. */
  forecast?: Pick<Forecast, 'evenShare' | 'runsOutOn'>;
  alertPercent?: number | null;
}

export function BudgetBar({ label, usage, forecast, alertPercent = null }: Props): ReactNode {
  const colors = useColors();
  const warns = forecast?.runsOutOn || reachesAlert(usage, alertPercent);
  return (
    <ProgressBar
      inList
      label={label}
      fraction={shareUsed(usage)}
      color={isOver(usage) ? colors.expenseBar : warns ? colors.warningBar : colors.incomeBar}
      marker={!isOver(usage) && forecast?.evenShare ? forecast.evenShare : undefined}
    />
  );
}
