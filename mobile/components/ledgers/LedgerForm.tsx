import { dateInZone } from '@cashflow/core/calendar/zones';
import { PALETTE } from '@cashflow/core/ledgers/categorySets';
import { LEDGER_TEMPLATES, templateOf, type LedgerTemplate } from '@cashflow/core/ledgers/templates';
import type { Ledger } from '@cashflow/core/model/rows';
import { Redirect, router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { ImportLedgersRow } from '@/components/export/ImportLedgersRow';
import { WaitingInvites } from '@/components/invites/WaitingInvites';
import { LookFields } from '@/components/looks/LookFields';
import { SyncBanners } from '@/components/sync/SyncBanners';
import { Button } from '@/components/ui/Button';
import { FormButtons } from '@/components/forms/FormPage';
import { OptionField } from '@/components/forms/OptionField';
import { CURRENCY_OPTIONS } from '@/components/forms/options';
import { useFormActions } from '@/components/forms/useFormActions';
import { useZodForm } from '@/components/forms/useZodForm';
import { Group } from '@/components/ui/Group';
import type { IconAction } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useLedgers } from '@/hooks/useLedgers';
import { useMayAddLedger } from '@/hooks/useNewLedger';
import { DEVICE_CURRENCY, deviceTimeZone } from '@/lib/locale/device';
import { paywallHref } from '@/lib/navigation/paywall';
import { DeletedLedgers } from './DeletedLedgers';
import { ledgerFormRule, TIME_ZONE_HINT, timeZoneOptions } from './ledgerFields';
import { LedgerNameField } from './LedgerNameField';
import { RhythmFields } from './RhythmFields';
import { rhythmDraftOf, USUAL_RHYTHM } from './rhythmForm';
import { StartingPoint } from './StartingPoint';
import { useCreateLedger } from './useCreateLedger';

// Neighbours in the palette look alike, so it is walked in strides.
const CONTRASTING = Object.values(PALETTE).map((color, place, all) => all[(place * 5) % all.length] ?? color);

/** Ledgers are told apart by colour, so a new one takes a free colour while there is one. */
function freeColor(wanted: string, ledgers: readonly Ledger[]): string {
  return [wanted, ...CONTRASTING].find((color) => ledgers.every((held) => held.color !== color)) ?? wanted;
}

export function NewLedger(): ReactNode {
  // Asked once, since saving the form can itself reach the limit.
  const [allowed] = useState(useMayAddLedger());
  const { start } = useLocalSearchParams<{ start?: string }>();
  return allowed ? <LedgerForm /> : <Redirect href={paywallHref('ledgers', start)} />;
}

interface Props {
  /** The step after the first sign-in, which has nowhere to go back to. */
  first?: { leave: IconAction };
}

export function LedgerForm({ first }: Props): ReactNode {
  const ledgers = useLedgers();
  const create = useCreateLedger();
  const [timeZone] = useState(deviceTimeZone);
  const asked = useLocalSearchParams<{ start?: string }>().start ?? '';
  const [start, setStart] = useState(templateOf(asked) ? asked : 'everyday');
  const { icon, color, settings }: LedgerTemplate = templateOf(start) ?? LEDGER_TEMPLATES.everyday;
  const today = dateInZone(new Date(), timeZone);
  const form = useZodForm(ledgerFormRule, {
    name: '',
    ...rhythmDraftOf({ ...USUAL_RHYTHM, ...settings }, ledgers[0]?.currency ?? DEVICE_CURRENCY, today),
    timeZone,
    icon,
    color: freeColor(color, ledgers),
  });
  const { control } = form;
  const currency = useWatch({ control, name: 'currency' });
  const { dirtyFields } = useFormState({ control });
  const { saving, submit } = useFormActions({
    form,
    onSubmit: (details) => create(details, start),
    // The first step gives way by itself, once there is a ledger.
    onDone: () => first || router.dismissTo('/'),
  });

  /** A starting point suggests a look, a currency and a rhythm, but never overrides what the user chose. */
  function startFrom(next: string): void {
    const source = ledgers.find(({ id }) => id === next);
    const look = source ?? templateOf(next);
    const rhythm = source ?? { ...USUAL_RHYTHM, ...templateOf(next)?.settings };
    const suggested = {
      ...rhythmDraftOf(rhythm, source?.currency ?? currency, today),
      icon: look?.icon,
      color: look && freeColor(look.color, ledgers),
      currency: source?.currency,
    };
    setStart(next);
    for (const field of Object.keys(suggested) as (keyof typeof suggested)[]) {
      const value = suggested[field];
      if (value !== undefined && !dirtyFields[field]) {
        // Only a registered field can be reset, and some are not on screen yet.
        form.register(field);
        form.resetField(field, { defaultValue: value });
      }
    }
  }

  return (
    <Screen
      title={first ? 'Your first ledger' : 'New ledger'}
      leading={first?.leave}
      footer={
        first ? (
          <Button label="Create ledger" busy={saving} onPress={submit} />
        ) : (
          <FormButtons label="Create ledger" saving={saving} onSubmit={submit} />
        )
      }
    >
      {first && <SyncBanners />}
      {first && <WaitingInvites />}
      {first && (
        <Text tone="muted" align="center">
          A ledger keeps one part of your life, with its own categories, budgets and history.
        </Text>
      )}
      <Group>
        <LedgerNameField control={control} placeholder={first ? 'Such as Home' : 'Such as Lisbon trip'} />
        <OptionField control={control} name="currency" label="Currency" options={CURRENCY_OPTIONS} />
      </Group>
      {first && <DeletedLedgers />}
      <StartingPoint value={start} currency={currency} onChange={startFrom} />
      <RhythmFields control={control} />
      <LookFields control={control} />
      <Group>
        <OptionField
          control={control}
          name="timeZone"
          label="Time zone"
          hint={TIME_ZONE_HINT}
          options={timeZoneOptions(timeZone)}
        />
      </Group>
      {first && (
        <Group>
          <ImportLedgersRow />
        </Group>
      )}
    </Screen>
  );
}
