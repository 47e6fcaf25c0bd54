import type { Cashflow } from '@cashflow/core/transactions/totals';
import { sumCashflows } from '@cashflow/core/ledgers/history';
import type { Ledger } from '@cashflow/core/model/rows';
import { countOf } from '@cashflow/core/text/plural';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { PeriodChips, PeriodStepper } from '@/components/insights/PeriodPicker';
import { CashflowCard } from '@/components/ledgers/CashflowCard';
import { DeletedLedgers } from '@/components/ledgers/DeletedLedgers';
import { LedgerMenu } from '@/components/ledgers/LedgerMenu';
import { LEDGER_ROW_HEIGHT, ledgerCaption, LedgerNetRow, LedgerRow } from '@/components/ledgers/LedgerRow';
import { useLedgerActions } from '@/components/ledgers/useLedgerActions';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { Group } from '@/components/ui/Group';
import { InViewFirst } from '@/components/ui/InViewFirst';
import { Note } from '@/components/ui/Note';
import { ReorderList } from '@/components/ui/ReorderList';
import { Screen } from '@/components/ui/Screen';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { useDeviceState } from '@/hooks/useDevice';
import { useCurrentLedger, useLedgers } from '@/hooks/useLedgers';
import { useNewLedger } from '@/hooks/useNewLedger';
import { useSession } from '@/lib/session/store';
import { preferredLedger } from '@/lib/sync/state';
import { SideBySide } from './SideBySide';
import { THIS_MONTH, useLedgerFigures } from './useLedgerFigures';

const SEARCH = {
  icon: 'magnify',
  label: 'Search all ledgers',
  onPress: () => router.push('/transactions?everywhere=true'),
};

const FOLD = { after: 360, each: LEDGER_ROW_HEIGHT };

/** Undefined until every part has loaded, so that a partial total never shows. */
function totalOf(parts: readonly (Cashflow | undefined)[]): Cashflow | undefined {
  return parts.every((part) => part !== undefined) ? sumCashflows(parts) : undefined;
}

export function LedgerOverview(): ReactNode {
  const ledgers = useLedgers();
  const active = ledgers.filter(({ archivedAt }) => !archivedAt);
  const archived = ledgers.filter(({ archivedAt }) => archivedAt);
  const [choice, setChoice] = useState(THIS_MONTH);
  const figures = useLedgerFigures(choice);
  const cashflowIn = ({ id }: Ledger): Cashflow | undefined => {
    const course = figures.courses[id];
    return course && sumCashflows(course);
  };
  const defaultId = useDeviceState((state) => preferredLedger(state)?.id);
  const newLedger = useNewLedger();
  const { setOrder } = useLedgerActions();
  const editable = useSession(({ expired }) => !expired);
  const [reordering, setReordering] = useState(false);
  const [opened, setOpened] = useState<Ledger | null>(null);
  const currencies = [...new Set(active.map(({ currency }) => currency))];
  const [wanted, setCurrency] = useState(useCurrentLedger().currency);
  const currency = currencies.includes(wanted) ? wanted : currencies[0];
  const inCurrency = active.filter((ledger) => ledger.currency === currency);

  return (
    <Screen
      title="All ledgers"
      actions={[SEARCH]}
      add={editable && !reordering && { label: 'New ledger', onPress: () => newLedger() }}
    >
      {currency && (
        <>
          <PeriodChips choice={choice} shown={figures.range} onChange={setChoice} />
          <PeriodStepper
            overview={figures}
            onStep={(by) => setChoice({ ...choice, steps: choice.steps + by })}
          />
          {currencies.length > 1 && (
            <ChipRow>
              {currencies.map((code) => (
                <Chip
                  key={code}
                  label={code}
                  selected={code === currency}
                  onPress={() => setCurrency(code)}
                />
              ))}
            </ChipRow>
          )}
          <CashflowCard
            title={`Net in ${currency} · ${countOf(inCurrency.length, 'ledger')}`}
            currency={currency}
            cashflow={totalOf(inCurrency.map(cashflowIn))}
          />
        </>
      )}
      {active.length > 0 && (
        <>
          <SectionHeading
            title="Ledgers"
            action={
              editable && active.length > 1
                ? { label: reordering ? 'Done' : 'Reorder', onPress: () => setReordering(!reordering) }
                : undefined
            }
          />
          {reordering ? (
            <ReorderList
              items={active}
              onChange={(order) => setOrder([...order, ...archived].map(({ id }) => id))}
            />
          ) : (
            <Group fold={FOLD}>
              {active.map((ledger) => (
                <LedgerNetRow
                  key={ledger.id}
                  ledger={ledger}
                  subtitle={ledgerCaption(ledger, ledger.id === defaultId)}
                  cashflow={cashflowIn(ledger)}
                  onPress={() => setOpened(ledger)}
                />
              ))}
            </Group>
          )}
        </>
      )}
      <InViewFirst after={FOLD.after + active.length * FOLD.each}>
        {currency && <SideBySide currency={currency} ledgers={inCurrency} figures={figures} />}
        {active.length > 1 && (
          <Note>Transfers between ledgers are left out here, and currencies are never added together.</Note>
        )}
        {archived.length > 0 && (
          <>
            <SectionHeading title="Archived" />
            <Group>
              {archived.map((ledger) => (
                <LedgerRow key={ledger.id} ledger={ledger} onPress={() => setOpened(ledger)} />
              ))}
            </Group>
          </>
        )}
        <DeletedLedgers />
      </InViewFirst>
      <LedgerMenu ledger={opened} isDefault={opened?.id === defaultId} onClose={() => setOpened(null)} />
    </Screen>
  );
}
