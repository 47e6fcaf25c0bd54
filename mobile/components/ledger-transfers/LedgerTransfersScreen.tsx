import { EARLIEST_DATE } from '@cashflow/core/calendar/dates';
import type { MatchingRows } from '@cashflow/core/ledgers/ledgerTransfers';
import type { Transaction } from '@cashflow/core/model/rows';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { LedgerPill } from '@/components/ledgers/LedgerPill';
import { TransactionLine } from '@/components/transactions/TransactionLine';
import { GroupSlice } from '@/components/ui/Group';
import { ListScreen } from '@/components/ui/ListScreen';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { Empty, Failure, Loading } from '@/components/ui/States';
import { Text } from '@/components/ui/Text';
import { useLedgerQuery } from '@/hooks/useLedgerQuery';
import { useCurrentLedger } from '@/hooks/useLedgers';
import { useOncePerTap } from '@/hooks/useOncePerTap';
import { useToday } from '@/hooks/useToday';
import { ledgerTransfersIn } from '@/lib/db/ledgerTransferQueries';
import { dayLabel } from '@/lib/locale/dates';
import { SPACE } from '@/lib/theme/tokens';
import { LinkOffer } from './LinkOffer';
import { useLinkOffers } from './useLinkOffers';

const OFFERS_SHOWN = 12;

const routeOf = ({ from, to }: MatchingRows): string => `${from.ledgerId} ${to.ledgerId}`;

/** The rows that may be transfers with another ledger, and then those that are. */
export function LedgerTransfersScreen(): ReactNode {
  const ledger = useCurrentLedger();
  const today = useToday(ledger);
  const once = useOncePerTap();
  const offers = useLinkOffers(ledger, EARLIEST_DATE);
  const { data: sides, error } = useLedgerQuery(ledger.id, ['ledgerTransfers'], (scope) =>
    ledgerTransfersIn(scope),
  );
  return (
    <ListScreen<Transaction>
      title="Between ledgers"
      accessory={<LedgerPill />}
      list={{
        data: sides,
        keyExtractor: ({ id }) => id,
        renderItem: ({ item }) => (
          <>
            <Text variant="label" tone="muted" style={styles.day}>
              {dayLabel(item.date, today)}
            </Text>
            <GroupSlice first last>
              <TransactionLine transaction={item} ledger={ledger} />
            </GroupSlice>
          </>
        ),
      }}
    >
      {offers.length > 0 && (
        <Text tone="muted" align="center">
          These look like one transfer, seen from both ledgers. Once linked, it is no longer a cost of the
          ledger that it left.
        </Text>
      )}
      {offers.slice(0, OFFERS_SHOWN).map((pair) => (
        <LinkOffer
          key={pair.from.id}
          pair={pair}
          once={once}
          alike={offers.filter((other) => routeOf(other) === routeOf(pair))}
        />
      ))}
      {error ? (
        <Failure error={error} />
      ) : !sides ? (
        <Loading />
      ) : sides.length > 0 ? (
        offers.length > 0 && <SectionHeading title="Linked" />
      ) : (
        offers.length === 0 && (
          <Empty
            icon="swap-horizontal"
            title="No money between ledgers yet"
            message="Add or open a transaction, choose Transfer, and pick the other ledger."
          />
        )
      )}
    </ListScreen>
  );
}

const styles = StyleSheet.create({
  day: { paddingHorizontal: 4, paddingTop: SPACE.between, paddingBottom: 6 },
});
