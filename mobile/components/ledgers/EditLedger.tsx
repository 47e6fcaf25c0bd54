import { Redirect } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { LookFields } from '@/components/looks/LookFields';
import { FormPage } from '@/components/forms/FormPage';
import { OptionField } from '@/components/forms/OptionField';
import { useZodForm } from '@/components/forms/useZodForm';
import { Group } from '@/components/ui/Group';
import { useCurrentLedger } from '@/hooks/useLedgers';
import { useLedgerWrites } from '@/hooks/useLedgerWrites';
import { useToday } from '@/hooks/useToday';
import { changedFields } from '@/lib/sync/changedFields';
import { ledgerFormRule, TIME_ZONE_HINT, timeZoneOptions } from './ledgerFields';
import { LedgerNameField } from './LedgerNameField';
import { RhythmFields } from './RhythmFields';
import { rhythmDraftOf } from './rhythmForm';

export function EditLedger(): ReactNode {
  const [ledger] = useState(useCurrentLedger());
  const { id, name, icon, color, timeZone } = ledger;
  const { update } = useLedgerWrites(id);
  const rhythm = rhythmDraftOf(ledger, ledger.currency, useToday(ledger));
  const form = useZodForm(ledgerFormRule, { name, icon, color, timeZone, ...rhythm });
  if (ledger.role !== 'owner') return <Redirect href="/ledger/settings" />;
  return (
    <FormPage form={form} title="Edit ledger" onSubmit={(values) => update(changedFields(ledger, values))}>
      <Group>
        <LedgerNameField control={form.control} ledgerId={id} />
        <OptionField
          control={form.control}
          name="timeZone"
          label="Time zone"
          hint={TIME_ZONE_HINT}
          options={timeZoneOptions(timeZone)}
        />
      </Group>
      <RhythmFields control={form.control} />
      <LookFields control={form.control} />
    </FormPage>
  );
}
