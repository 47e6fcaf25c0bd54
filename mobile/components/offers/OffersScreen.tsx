import type { Ledger } from '@cashflow/core/model/rows';
import type { Offer } from '@cashflow/core/statements/offers';
import { countOf } from '@cashflow/core/text/plural';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { LedgerPill } from '@/components/ledgers/LedgerPill';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { GroupSlice } from '@/components/ui/Group';
import { ListScreen } from '@/components/ui/ListScreen';
import { Screen } from '@/components/ui/Screen';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { Empty, Failure, Loading } from '@/components/ui/States';
import { useCurrentLedger, useReadOnlyReason } from '@/hooks/useLedgers';
import { useOncePerTap } from '@/hooks/useOncePerTap';
import { SPACE } from '@/lib/theme/tokens';
import { OFFER_KINDS, OfferItem } from './OfferItem';
import { OffersEffect } from './OffersEffect';
import { useOfferAnswers, useOffers } from './useOffers';

const TITLE = 'Check your totals';

type Item = { title: string; offers: Offer[] } | { offer: Offer; first: boolean; last: boolean };

function itemsOf(all: readonly Offer[]): Item[] {
  return Object.entries(OFFER_KINDS).flatMap(([kind, { title }]): Item[] => {
    const offers = all.filter((offer) => offer.kind === kind);
    const rows = offers.map((offer, index) => ({
      offer,
      first: index === 0,
      last: index === offers.length - 1,
    }));
    return offers.length > 0 ? [{ title, offers }, ...rows] : [];
  });
}

const sureOf = (offers: readonly Offer[]): Offer[] => offers.filter(({ isUnsure }) => !isUnsure);

export function OffersScreen(): ReactNode {
  const ledger = useCurrentLedger();
  if (useReadOnlyReason(ledger) === null) return <Offers key={ledger.id} ledger={ledger} />;
  return (
    <Screen title={TITLE} accessory={<LedgerPill />}>
      <Empty
        icon="lock-outline"
        title="Nothing can be changed here"
        message="Switch to a ledger that you can edit."
      />
    </Screen>
  );
}

function Offers({ ledger }: { ledger: Ledger }): ReactNode {
  const { data: offers, error, refetch } = useOffers(ledger.id);
  const { send, undoLast, busy } = useOfferAnswers(ledger.id);
  const once = useOncePerTap();
  const sure = sureOf(offers ?? []);
  const acceptAll = (chosen: Offer[]): void =>
    once(() => send('accept', chosen, `Accepted ${countOf(chosen.length, 'correction')}`));

  function renderItem({ item }: { item: Item }): ReactNode {
    if ('title' in item) {
      const own = sureOf(item.offers);
      const action = { label: `Accept ${own.length.toLocaleString()}`, onPress: () => acceptAll(own) };
      return (
        <View style={styles.heading}>
          <SectionHeading
            title={item.title}
            action={own.length > 1 && own.length < sure.length ? action : undefined}
          />
        </View>
      );
    }
    return (
      <View style={item.last && styles.last}>
        <GroupSlice first={item.first} last={item.last}>
          <OfferItem
            ledger={ledger}
            offer={item.offer}
            onAnswer={(answer, name) =>
              once(() => send(answer, [item.offer], `${answer === 'accept' ? 'Accepted' : 'Left'} ${name}`))
            }
          />
        </GroupSlice>
      </View>
    );
  }

  return (
    <ListScreen
      title={TITLE}
      accessory={<LedgerPill />}
      actions={[undoLast && { icon: 'undo', label: 'Undo the last answer', onPress: undoLast }]}
      footer={
        sure.length > 0 && (
          <Button
            label={
              sure.length === offers?.length
                ? 'Accept all'
                : `Accept the ${sure.length.toLocaleString()} without a question`
            }
            busy={busy}
            onPress={() => acceptAll(sure)}
          />
        )
      }
      list={{
        data: itemsOf(offers ?? []),
        keyExtractor: (item) => ('title' in item ? item.title : item.offer.rows[0].id),
        getItemType: (item) => ('title' in item ? 'heading' : 'offer'),
        renderItem: (info) => <>{renderItem(info)}</>,
      }}
    >
      {error ? <Failure error={error} onRetry={() => void refetch()} /> : null}
      {!offers && !error && <Loading label="Looking through the ledger" />}
      {sure.length > 0 && <OffersEffect ledger={ledger} offers={sure} />}
      {offers?.length === 0 && (
        <Card flush>
          <Empty
            icon="check-all"
            title="Nothing to correct"
            message="No transfer or refund seems to be miscounted, and nothing seems to count twice."
          />
        </Card>
      )}
    </ListScreen>
  );
}

const styles = StyleSheet.create({
  heading: { paddingBottom: SPACE.between },
  last: { paddingBottom: SPACE.between },
});
