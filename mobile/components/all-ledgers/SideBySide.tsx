import { sumCashflows } from '@cashflow/core/ledgers/history';
import { courseOf } from '@cashflow/core/ledgers/sideBySide';
import type { Ledger } from '@cashflow/core/model/rows';
import type { Cashflow } from '@cashflow/core/transactions/totals';
import { useState, type ReactNode } from 'react';
import { Chart } from '@/components/charts/Chart';
import { Card } from '@/components/ui/Card';
import { Note } from '@/components/ui/Note';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { Segmented } from '@/components/ui/Segmented';
import { Skeleton } from '@/components/ui/Skeleton';
import { distinctColors, SHAPES } from '@/lib/charts/lineLooks';
import type { ChartModel } from '@/lib/charts/model';
import { ticksOf } from '@/lib/trends/chartModels';
import { spanLabel } from '@/lib/trends/wording';
import type { LedgerFigures } from './useLedgerFigures';

const FIGURES = [
  { value: 'expenseMinor', label: 'Expenses' },
  { value: 'incomeMinor', label: 'Income' },
  { value: 'netMinor', label: 'Net' },
] as const;

interface Props {
  currency: string;
  /** Those in that currency. */
  ledgers: Ledger[];
  figures: LedgerFigures;
}

function modelOf({ currency, ledgers, figures }: Props, figure: keyof Cashflow): ChartModel {
  const { grain, buckets, courses, timeline } = figures;
  const { today } = timeline;
  const running = grain === 'day';
  const sizeOf = ({ id }: Ledger): number => Math.abs(sumCashflows(courses[id] ?? [])[figure]);
  const largest = [...ledgers].sort((a, b) => sizeOf(b) - sizeOf(a)).slice(0, SHAPES.length);
  const drawn = ledgers.filter((ledger) => largest.includes(ledger));
  const colors = distinctColors(drawn.map(({ color }) => color));
  const ticks = ticksOf(buckets, grain);
  const name = FIGURES.find(({ value }) => value === figure)?.label;
  return {
    label: running ? `${name} in ${currency}, running total` : `${name} in ${currency} by ${grain}`,
    currency,
    whenEmpty: 'Nothing in this period.',
    slots: buckets.map((bucket, place) => {
      const unfinished = !running && bucket.start <= today && today <= bucket.end;
      const note = running ? 'Running total' : unfinished ? 'So far' : undefined;
      return { title: spanLabel(bucket, today), tick: ticks[place], note, provisional: unfinished };
    }),
    series: drawn.map(({ id, name: ledgerName }, place) => ({
      name: ledgerName,
      color: colors[place] as string,
      mark: 'line',
      shape: SHAPES[place],
      values: courseOf(buckets, courses[id] ?? [], { figure, running, today }),
    })),
  };
}

/** A line for each ledger of one currency. */
export function SideBySide(props: Props): ReactNode {
  const { currency, ledgers, figures } = props;
  const [figure, setFigure] = useState<keyof Cashflow>('expenseMinor');
  const loaded = ledgers.every(({ id }) => figures.courses[id]);
  return (
    <>
      <SectionHeading title={`Over time in ${currency}`} />
      <Card>
        <Segmented label="Figure" options={FIGURES} value={figure} onChange={setFigure} />
        {loaded ? <Chart model={modelOf(props, figure)} /> : <Skeleton height={280} />}
      </Card>
      {ledgers.length > SHAPES.length && <Note>{`The chart shows the ${SHAPES.length} largest.`}</Note>}
    </>
  );
}
