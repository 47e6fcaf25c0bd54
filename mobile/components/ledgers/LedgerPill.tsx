import type { Ledger } from '@cashflow/core/model/rows';
import { readOnlyReason } from '@cashflow/core/plans/access';
import { isShared } from '@cashflow/core/sharing/members';
import { memo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip, ChipFace } from '@/components/ui/Chip';
import { OptionSheet, type Option } from '@/components/ui/OptionSheet';
import { useCurrentLedger, useLedgers } from '@/hooks/useLedgers';
import { ledgerCaption } from './LedgerRow';
import { LedgerSwitcher } from './LedgerSwitcher';

const labelOf = (ledger: Ledger): string => (isShared(ledger) ? `${ledger.name} · Shared` : ledger.name);

function Pill({ ledger, hint, onPress }: { ledger: Ledger; hint: string; onPress: () => void }): ReactNode {
  return (
    <Chip
      label={labelOf(ledger)}
      icon={ledger.icon}
      iconColor={ledger.color}
      trailingIcon="chevron-down"
      aria-label={`${hint}, ${labelOf(ledger)}`}
      onPress={onPress}
    />
  );
}

/** Names the current ledger and opens the switcher. */
export const LedgerPill = memo(function LedgerPill(): ReactNode {
  const [open, setOpen] = useState(false);
  return (
    <>
      <Pill ledger={useCurrentLedger()} hint="Switch ledger" onPress={() => setOpen(true)} />
      <LedgerSwitcher open={open} onClose={() => setOpen(false)} />
    </>
  );
});

export function useWritableLedgers(): Ledger[] {
  return useLedgers().filter((ledger) => !readOnlyReason(ledger));
}

export function ledgerOption(ledger: Ledger): Option<string> {
  const { id, name, icon, color } = ledger;
  return { value: id, label: name, subtitle: ledgerCaption(ledger), icon, iconColor: color };
}

interface PickerProps {
  ledger: Ledger;
  /** Left out, the pill only names the ledger. */
  onChange?: (ledger: Ledger) => void;
}

/** Chooses the ledger that a form saves to, without switching the app. */
export function LedgerPicker({ ledger, onChange }: PickerProps): ReactNode {
  const [open, setOpen] = useState(false);
  const ledgers = useWritableLedgers();
  if (!onChange || ledgers.every(({ id }) => id === ledger.id)) {
    return (
      <View accessible role="img" aria-label={`Ledger, ${labelOf(ledger)}`} style={styles.fixed}>
        <ChipFace label={labelOf(ledger)} icon={ledger.icon} iconColor={ledger.color} />
      </View>
    );
  }
  return (
    <>
      <Pill ledger={ledger} hint="Ledger" onPress={() => setOpen(true)} />
      <OptionSheet
        open={open}
        onClose={() => setOpen(false)}
        title="Save to"
        options={ledgers.map(ledgerOption)}
        value={ledger.id}
        onChange={(id) => onChange(ledgers.find((other) => other.id === id) ?? ledger)}
      />
    </>
  );
}

const styles = StyleSheet.create({ fixed: { maxWidth: '100%' } });
