import type { Cashflow } from '@cashflow/core/transactions/totals';
import { sumCashflows } from '@cashflow/core/ledgers/history';
import type { Ledger } from '@cashflow/core/model/rows';
import { countOf } from '@cashflow/core/text/plural';
import { useState, type ReactNode } from 'react';
import { Group } from '@/components/ui/Group';
import { Note } from '@/components/ui/Note';
import { ReorderList } from '@/components/ui/ReorderList';
import { Screen } from '@/components/ui/Screen';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { useDeviceState } from '@/hooks/useDevice';
import { useLedgers } from '@/hooks/useLedgers';
import { useNewLedger } from '@/hooks/useNewLedger';
import { useSession } from '@/lib/session/store';
import { preferredLedger } from '@/lib/sync/state';
import { CashflowCard } from './CashflowCard';
import { DeletedLedgers } from './DeletedLedgers';
import { LedgerMenu } from './LedgerMenu';
import { ledgerCaption, LedgerNetRow, LedgerRow } from './LedgerRow';
import { useLedgerActions } from './useLedgerActions';
import { useMonthCashflows } from './useMonthCashflows';

/** Undefined until every part has loaded, so that a partial total never shows. */
function totalOf(parts: readonly (Cashflow | undefined)[]): Cashflow | undefined {
  return parts.every((part) => part !== undefined) ? sumCashflows(parts) : undefined;
}

export function LedgerOverview(): ReactNode {
  const ledgers = useLedgers();
  const active = ledgers.filter(({ archivedAt }) => !archivedAt);
  const archived = ledgers.filter(({ archivedAt }) => archivedAt);
  const cashflows = useMonthCashflows(active);
  const defaultId = useDeviceState((state) => preferredLedger(state)?.id);
  const newLedger = useNewLedger();
  const { setOrder } = useLedgerActions();
  const editable = useSession(({ expired }) => !expired);
  const [reordering, setReordering] = useState(false);
  const [opened, setOpened] = useState<Ledger | null>(null);
  const currencies = [...new Set(active.map(({ currency }) => currency))];

  return (
    <Screen
      title="All ledgers"
      add={editable && !reordering && { label: 'New ledger', onPress: () => newLedger() }}
    >
      {currencies.map((currency) => {
        const own = active.filter((ledger) => ledger.currency === currency);
        return (
          <CashflowCard
            key={currency}
            title={`This month in ${currency} · ${countOf(own.length, 'ledger')}`}
            currency={currency}
            cashflow={totalOf(own.map(({ id }) => cashflows[id]))}
          />
        );
      })}
      {currencies.length > 1 && <Note>Different currencies are never added together.</Note>}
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
            <Group>
              {active.map((ledger) => (
                <LedgerNetRow
                  key={ledger.id}
                  ledger={ledger}
                  subtitle={ledgerCaption(ledger, ledger.id === defaultId)}
                  cashflow={cashflows[ledger.id]}
                  onPress={() => setOpened(ledger)}
                />
              ))}
            </Group>
          )}
        </>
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
      <LedgerMenu ledger={opened} isDefault={opened?.id === defaultId} onClose={() => setOpened(null)} />
    </Screen>
  );
}
