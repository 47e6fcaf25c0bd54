import type { MatchingRows } from '@cashflow/core/ledgers/ledgerTransfers';
import type { Transaction } from '@cashflow/core/model/rows';
import { signedAmount } from '@cashflow/core/transactions/totals';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, ButtonPair } from '@/components/ui/Button';
import { Group } from '@/components/ui/Group';
import { Money } from '@/components/ui/Money';
import { Row } from '@/components/ui/Row';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useBook, useLedger } from '@/hooks/useLedgers';
import { countOf } from '@cashflow/core/text/plural';
import { dateLabel } from '@/lib/locale/dates';
import { SPACE } from '@/lib/theme/tokens';
import { transactionWords } from '@/lib/transactions/wording';
import { useLinkActions } from './useLinkActions';

interface Props {
  pair: MatchingRows;
  /** All the offers from the same ledger to the same ledger, this one included. */
  alike: readonly MatchingRows[];
  /** Shared by the offers, so that a double tap decides one of them. */
  once: (action: () => void) => void;
}

export function LinkOffer({ pair, alike, once }: Props): ReactNode {
  const { link, decline } = useLinkActions();
  const [countsAsIncome, setCountsAsIncome] = useState(false);
  const receiver = useLedger(pair.to.ledgerId);
  return (
    <Group>
      <Side row={pair.from} />
      <Side row={pair.to} />
      <SwitchRow
        title={`Income in ${receiver?.name}`}
        subtitle="For your own pay. All ledgers never counts it."
        value={countsAsIncome}
        onChange={setCountsAsIncome}
      />
      <View style={styles.buttons}>
        <ButtonPair secondary={{ label: 'Keep apart', onPress: () => once(() => decline(pair)) }}>
          <Button label="Link" onPress={() => once(() => link([pair], countsAsIncome))} />
        </ButtonPair>
        {alike.length > 1 && (
          <Button
            compact
            kind="text"
            label={`Link all ${countOf(alike.length, 'pair')}`}
            onPress={() => once(() => link(alike, countsAsIncome))}
          />
        )}
      </View>
    </Group>
  );
}

function Side({ row }: { row: Transaction }): ReactNode {
  const ledger = useLedger(row.ledgerId);
  const { title } = transactionWords(row, useBook(row.ledgerId));
  if (!ledger) return null;
  return (
    <Row
      icon={ledger.icon}
      iconColor={ledger.color}
      title={title}
      subtitle={`${ledger.name} · ${dateLabel(row.date)}`}
      value={<Money signed amountMinor={signedAmount(row)} currency={ledger.currency} />}
    />
  );
}

const styles = StyleSheet.create({ buttons: { padding: SPACE.rowX, gap: 4 } });
