import { sameName } from '@cashflow/core/text/fold';
import type { ReactNode } from 'react';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { TextRow } from '@/components/ui/form/TextField';
import { Group } from '@/components/ui/Group';
import { useRecords } from '@/hooks/useLedgers';

interface Props {
  ledgerId: string;
  value: string;
  onChange: (name: string) => void;
  /** The user has finished typing or has picked a name. */
  onSettle: (name: string) => void;
}

export function AccountName({ ledgerId, value, onChange, onSettle }: Props): ReactNode {
  const known = useRecords(ledgerId, 'account').filter(({ connectionId }) => connectionId === null);
  return (
    <>
      <Group>
        <TextRow
          label="Account (optional)"
          placeholder="Such as Visa"
          hint="With a name on each file, payments between your own accounts stay out of the totals."
          maxLength={60}
          value={value}
          onChangeText={onChange}
          onBlur={() => onSettle(value)}
        />
      </Group>
      {known.length > 0 && (
        <ChipRow>
          {known.map(({ id, name }) => (
            <Chip
              key={id}
              label={name}
              selected={sameName(name, value)}
              onPress={() => {
                onChange(name);
                onSettle(name);
              }}
            />
          ))}
        </ChipRow>
      )}
    </>
  );
}
