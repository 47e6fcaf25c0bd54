import { mayLink } from '@cashflow/core/ledgers/matchingRows';
import type { Ledger, Transaction } from '@cashflow/core/model/rows';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { ledgerOption, useWritableLedgers } from '@/components/ledgers/LedgerPill';
import { OptionRow } from '@/components/forms/OptionField';
import { Group } from '@/components/ui/Group';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { keepsLink, NO_LINK } from '@/lib/transactions/linkDraft';
import { OtherLedgerFields } from './OtherLedgerFields';
import { setAsTyped, type TransactionForm } from './transactionForm';

const WAYS = [
  { type: 'expense', title: 'Moved out', icon: 'arrow-top-right' },
  { type: 'income', title: 'Moved in', icon: 'arrow-bottom-left' },
] as const;

interface Props {
  form: TransactionForm;
  ledger: Ledger;
  stored?: Transaction;
  onTyping: () => void;
}

export function TransferFields({ form, ledger, stored, onTyping }: Props): ReactNode {
  const [type, link] = useWatch({ control: form.control, name: ['type', 'link'] });
  const others = useWritableLedgers().filter(({ id }) => id !== ledger.id);
  const details = link.ledgerId && (
    <OtherLedgerFields
      form={form}
      ledger={ledger}
      otherLedgerId={link.ledgerId}
      stored={stored}
      onTyping={onTyping}
    />
  );
  if (keepsLink(stored, type, link.ledgerId)) return details;

  function choose(direction: typeof type, ledgerId: string | null): void {
    const { currency = ledger.currency } = others.find(({ id }) => id === ledgerId) ?? {};
    const needsAmount = currency !== ledger.currency && !keepsLink(stored, direction, ledgerId);
    const amount = link.other?.currency === currency ? link.other.amount : '';
    setAsTyped(form, {
      type: direction,
      link: { ...NO_LINK, ledgerId, other: needsAmount ? { amount, currency } : null },
    });
  }

  return (
    <>
      <View role="radiogroup" aria-label="Direction">
        <Group>
          {WAYS.map(({ type: way, ...row }) => (
            <Row key={way} {...row} selected={type === way} onPress={() => choose(way, link.ledgerId)} />
          ))}
        </Group>
      </View>
      {others.length > 0 && (!stored || stored.otherLedgerId || mayLink(stored)) && (
        <Group>
          <OptionRow
            label={type === 'expense' ? 'To' : 'From'}
            options={[
              { value: null, label: 'Another account', subtitle: `Within ${ledger.name}` },
              ...others.map(ledgerOption),
            ]}
            value={link.ledgerId}
            onChange={(ledgerId) => choose(type, ledgerId)}
          />
        </Group>
      )}
      {details || (
        <Text variant="caption" tone="muted" align="center">
          Money between your own accounts, such as savings or a card repayment, is neither income nor
          spending.
        </Text>
      )}
    </>
  );
}
