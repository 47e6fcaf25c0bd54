import type { Direction, Ledger } from '@cashflow/core/model/rows';
import { countOf } from '@cashflow/core/text/plural';
import { cashflowOf } from '@cashflow/core/transactions/totals';
import type { PeriodChoice } from '@cashflow/core/trends/periods';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { PeriodChips, PeriodStepper } from '@/components/insights/PeriodPicker';
import { CashflowCard } from '@/components/ledgers/CashflowCard';
import { LedgerPill } from '@/components/ledgers/LedgerPill';
import { MemberTotals } from '@/components/sharing/MemberTotals';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Group } from '@/components/ui/Group';
import { Money } from '@/components/ui/Money';
import { Note } from '@/components/ui/Note';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { Empty, Failure, Loading } from '@/components/ui/States';
import { useCategoryLook } from '@/hooks/useCategoryLook';
import { useCurrentLedger } from '@/hooks/useLedgers';
import { cashflowWords, headlineOf } from '@/lib/locale/ledgerWords';
import { openFigure } from '@/lib/trends/links';
import { useReport, type PeriodReport } from './useReport';
import { useShareReport } from './useShareReport';

export function ReportScreen(): ReactNode {
  const ledger = useCurrentLedger();
  const [chosen, setChoice] = useState<PeriodChoice>();
  const choice = chosen ?? { kind: ledger.rhythm === 'whole' ? 'all' : 'year', steps: 0 };
  const { data: report, error } = useReport(ledger, choice);
  const { busy, share } = useShareReport(ledger);
  return (
    <Screen
      title="Report"
      accessory={<LedgerPill />}
      footer={
        report &&
        report.totals.length > 0 && (
          <Button
            icon="export-variant"
            label="Share as a spreadsheet"
            busy={busy}
            onPress={() => share({ from: report.range.start, to: report.range.end })}
          />
        )
      }
    >
      <PeriodChips choice={choice} shown={report?.range} onChange={setChoice} />
      {error ? (
        <Failure error={error} />
      ) : report ? (
        <>
          <PeriodStepper
            overview={report}
            onStep={(by) => setChoice({ ...choice, steps: choice.steps + by })}
          />
          <Figures ledger={ledger} report={report} />
        </>
      ) : (
        <Loading />
      )}
    </Screen>
  );
}

function Figures({ ledger, report }: { ledger: Ledger; report: PeriodReport }): ReactNode {
  const { range, totals, waiting } = report;
  const { currency } = ledger;
  const lookOf = useCategoryLook(ledger.id);
  const words = cashflowWords(ledger);

  function section(type: Direction): ReactNode {
    const own = totals.filter((total) => total.type === type);
    if (own.length === 0) return null;
    return (
      <>
        <SectionHeading title={words[type]} />
        <Group>
          {own.map(({ categoryId, amountMinor, count }) => {
            const { name, icon, color } = lookOf(categoryId);
            return (
              <Row
                key={categoryId ?? ''}
                icon={icon}
                iconColor={color}
                title={name}
                subtitle={countOf(count, 'transaction')}
                value={<Money amountMinor={amountMinor} currency={currency} />}
                trailing={null}
                onPress={() => openFigure(range, { type, categoryId })}
              />
            );
          })}
        </Group>
      </>
    );
  }

  return (
    <>
      {waiting > 0 && (
        <Banner
          tone="warning"
          message={`Not in these totals until reviewed: ${countOf(waiting, 'imported transaction')}.`}
          action={{ label: 'Review', onPress: () => router.push('/review') }}
        />
      )}
      {totals.length === 0 ? (
        <Empty
          icon="file-chart-outline"
          title="Nothing in this period"
          message="Choose another period above."
        />
      ) : (
        <>
          <CashflowCard
            title={headlineOf(ledger).word}
            ledger={ledger}
            wash={ledger.color}
            currency={currency}
            cashflow={cashflowOf(totals)}
          />
          {section('income')}
          {section('expense')}
          <MemberTotals ledger={ledger} range={range} title="By member" />
          <Note>
            The spreadsheet has these totals and every transaction behind them. Transfers are listed apart.
          </Note>
        </>
      )}
    </>
  );
}
