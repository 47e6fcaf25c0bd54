import { hasEnded } from '@cashflow/core/recurrence/schedule';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { LedgerPill } from '@/components/ledgers/LedgerPill';
import { ReadOnlyNotice } from '@/components/ledgers/ReadOnlyNotice';
import { Card } from '@/components/ui/Card';
import { Group } from '@/components/ui/Group';
import { Screen } from '@/components/ui/Screen';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { Empty } from '@/components/ui/States';
import { useCurrentLedger, useReadOnlyReason, useRecords } from '@/hooks/useLedgers';
import { RuleRow } from './RuleRow';

export function RulesScreen(): ReactNode {
  const ledger = useCurrentLedger();
  const writable = useReadOnlyReason(ledger) === null;
  const rules = [...useRecords(ledger.id, 'rule')].sort((a, b) => a.nextRun.localeCompare(b.nextRun));
  const add = { label: 'Add recurring transaction', onPress: () => router.push('/recurring/new') };
  const [running, ended] = [false, true].map((over) =>
    rules
      .filter((rule) => hasEnded(rule) === over)
      .map((rule) => (
        <RuleRow
          key={rule.id}
          rule={rule}
          ledger={ledger}
          onPress={writable ? () => router.push(`/recurring/${rule.id}`) : undefined}
        />
      )),
  );

  return (
    <Screen title="Recurring" accessory={<LedgerPill />} add={writable && rules.length > 0 && add}>
      <ReadOnlyNotice />
      {rules.length === 0 && (
        <Card flush>
          <Empty
            icon="autorenew"
            title="Nothing recurring yet"
            message={
              writable
                ? 'Set up rent, salary or a subscription once, and it is added each time it falls due.'
                : 'Recurring transactions set up in this ledger will appear here.'
            }
            action={writable ? add : undefined}
          />
        </Card>
      )}
      {running?.length ? <Group>{running}</Group> : null}
      {ended?.length ? (
        <>
          <SectionHeading title="Ended" />
          <Group>{ended}</Group>
        </>
      ) : null}
    </Screen>
  );
}
