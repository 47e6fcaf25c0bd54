import { sameName } from '@cashflow/core/text/fold';
import type { ReactNode } from 'react';
import { useWatch, type Control, type Path } from 'react-hook-form';
import { TextField } from '@/components/forms/TextField';
import { useLedgers } from '@/hooks/useLedgers';

interface Props<Values extends { name: string }, Parsed> {
  control: Control<Values, unknown, Parsed>;
  /** The ledger that is being renamed. */
  ledgerId?: string;
  placeholder?: string;
}

/** Two ledgers may share a name, as when a friend shares their "Home", but it should not happen by accident. */
export function LedgerNameField<Values extends { name: string }, Parsed>({
  control,
  ledgerId,
  placeholder,
}: Props<Values, Parsed>): ReactNode {
  const name = 'name' as Path<Values>;
  const typed = String(useWatch({ control, name }));
  const namesake = useLedgers().find(
    (ledger) => ledger.id !== ledgerId && sameName(ledger.name, typed.trim()),
  );
  const hint =
    namesake && `You already have a ledger called ${namesake.name}. Another name tells them apart.`;
  return <TextField control={control} name={name} label="Name" placeholder={placeholder} hint={hint} />;
}
