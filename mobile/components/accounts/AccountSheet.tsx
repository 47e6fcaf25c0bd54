import { ACCOUNT_KIND_LABELS } from '@cashflow/core/banks/accountKinds';
import type { Account } from '@cashflow/core/model/rows';
import { sameName } from '@cashflow/core/text/fold';
import { useState, type ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { TextRow } from '@/components/forms/TextField';
import { Group } from '@/components/ui/Group';
import { Row } from '@/components/ui/Row';
import { Sheet } from '@/components/ui/Sheet';
import { ACCOUNT_ICONS } from './icons';

export type AccountFields = Pick<Account, 'name' | 'kind'>;

interface Props {
  title: string;
  open: boolean;
  onClose: () => void;
  account: AccountFields;
  /** Accounts to pick in its place. */
  others?: readonly AccountFields[];
  busy?: boolean;
  onSave: (account: AccountFields) => void;
}

const KIND_HINTS: Partial<Record<Account['kind'], string>> = {
  credit: 'Its repayments are not income',
  investment: 'What goes in and out is not spending',
};

export function AccountSheet({ title, open, onClose, ...form }: Props): ReactNode {
  return (
    <Sheet title={title} open={open} onClose={onClose}>
      <AccountForm {...form} />
    </Sheet>
  );
}

function AccountForm({
  account,
  others = [],
  busy,
  onSave,
}: Omit<Props, 'title' | 'open' | 'onClose'>): ReactNode {
  const [name, setName] = useState(account.name);
  const [kind, setKind] = useState(account.kind);
  const [tried, setTried] = useState(false);
  function save(): void {
    setTried(true);
    if (name.trim()) onSave({ name: name.trim(), kind });
  }
  return (
    <>
      {others.length > 0 && (
        <ChipRow>
          {others.map((other) => (
            <Chip
              key={other.name}
              icon={ACCOUNT_ICONS[other.kind]}
              label={other.name}
              selected={sameName(other.name, name)}
              onPress={() => onSave(other)}
            />
          ))}
        </ChipRow>
      )}
      <Group>
        <TextRow
          label="Account name"
          hint={others.length > 0 ? 'A new name makes a new account.' : undefined}
          error={tried && !name.trim() ? 'Enter a name' : undefined}
          maxLength={80}
          selectTextOnFocus
          value={name}
          onChangeText={setName}
          onSubmitEditing={save}
        />
      </Group>
      <Group>
        {(Object.keys(ACCOUNT_KIND_LABELS) as Account['kind'][]).map((option) => (
          <Row
            key={option}
            icon={ACCOUNT_ICONS[option]}
            title={ACCOUNT_KIND_LABELS[option]}
            subtitle={KIND_HINTS[option]}
            selected={option === kind}
            onPress={() => setKind(option)}
          />
        ))}
      </Group>
      <Button label="Save" busy={busy} onPress={save} />
    </>
  );
}
