import type { Cashflow } from '@cashflow/core/transactions/totals';
import type { Ledger } from '@cashflow/core/model/rows';
import { isShared } from '@cashflow/core/sharing/members';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { HeroMoney } from '@/components/ui/Money';
import { Icon, IconCircle } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Skeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useDevice } from '@/hooks/useDevice';
import { useCurrentLedger } from '@/hooks/useLedgers';
import { useNewLedger } from '@/hooks/useNewLedger';
import { useToday } from '@/hooks/useToday';
import { headlineOf, periodPhrase } from '@/lib/locale/ledgerWords';
import { RADIUS, SPACE, TOUCH } from '@/lib/theme/tokens';
import { LedgerSwitcher, useSwitchableLedgers } from './LedgerSwitcher';
import { PageDots } from './PageDots';
import { Pager } from './Pager';
import { usePeriodCashflows, usePeriodCashflowsAhead } from './useCashflows';

const CIRCLE = 72;

interface Props {
  onLastPage: boolean;
  setOnLastPage: (onLastPage: boolean) => void;
}

/** Home's hero: a page for each ledger, and a last one that adds another. */
export function LedgerCarousel({ onLastPage, setOnLastPage }: Props): ReactNode {
  const device = useDevice();
  const current = useCurrentLedger();
  const ledgers = useSwitchableLedgers();
  const newLedger = useNewLedger();
  const [switching, setSwitching] = useState(false);

  const place = Math.max(
    0,
    ledgers.findIndex(({ id }) => id === current.id),
  );
  const page = onLastPage ? ledgers.length : place;
  const cashflows = usePeriodCashflows(ledgers.slice(Math.max(0, place - 1), place + 2));
  usePeriodCashflowsAhead(ledgers);
  const turnTo = (target: number): void => {
    const ledger = ledgers[target];
    setOnLastPage(!ledger);
    if (ledger) device.chooseLedger(ledger.id);
  };

  return (
    <View style={styles.carousel}>
      <Pager count={ledgers.length + 1} page={page} onPage={turnTo}>
        {(shown, swiping) => {
          const ledger = ledgers[shown];
          if (!ledger) return <NewLedgerPage onPress={() => swiping || newLedger()} />;
          return (
            <LedgerPage
              ledger={ledger}
              cashflow={cashflows[ledger.id]}
              onPress={() => swiping || setSwitching(true)}
            />
          );
        }}
      </Pager>
      <PageDots count={ledgers.length + 1} page={page} />
      <View style={styles.arrows}>
        <View>
          {page > 0 && (
            <IconButton
              icon="chevron-left"
              tone="muted"
              label="Previous ledger"
              onPress={() => turnTo(page - 1)}
            />
          )}
        </View>
        {!onLastPage && (
          <IconButton
            icon="chevron-right"
            tone="muted"
            label="Next ledger"
            onPress={() => turnTo(page + 1)}
          />
        )}
      </View>
      <LedgerSwitcher open={switching} onClose={() => setSwitching(false)} />
    </View>
  );
}

interface PageProps {
  ledger: Ledger;
  cashflow: Cashflow | undefined;
  onPress: () => void;
}

function LedgerPage({ ledger, cashflow, onPress }: PageProps): ReactNode {
  const { name, icon, color, currency } = ledger;
  const today = useToday(ledger);
  const { word, field, signed } = headlineOf(ledger);
  return (
    <>
      <Touchable aria-label={`Switch ledger, ${name}`} onPress={onPress} style={styles.identity}>
        <IconCircle icon={icon} color={color} size={CIRCLE} />
        <View style={styles.name}>
          <Text variant="heading" align="center" style={styles.shrinks}>
            {name}
          </Text>
          <Icon name="chevron-down" size={18} tone="muted" />
        </View>
      </Touchable>
      <View style={styles.figure}>
        {cashflow ? (
          <HeroMoney
            signed={signed}
            tone={signed ? 'sign' : 'text'}
            align="center"
            amountMinor={cashflow[field]}
            currency={currency}
          />
        ) : (
          <Skeleton height={32} width={160} />
        )}
      </View>
      <Text variant="caption" tone="muted" align="center">
        {`${word} ${periodPhrase(ledger, today)}${isShared(ledger) ? ' · Shared' : ''}`}
      </Text>
    </>
  );
}

function NewLedgerPage({ onPress }: { onPress: () => void }): ReactNode {
  return (
    <Touchable aria-label="New ledger" onPress={onPress} style={styles.identity}>
      <IconCircle icon="plus" size={CIRCLE} />
      <Text variant="heading" align="center">
        New ledger
      </Text>
      <Text tone="muted" align="center" style={styles.pitch}>
        Keep a trip, a side business or a shared home apart.
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  carousel: { gap: SPACE.tight },
  identity: { alignItems: 'center', gap: SPACE.tight, maxWidth: '100%', borderRadius: RADIUS },
  name: { flexDirection: 'row', alignItems: 'center', gap: 2, paddingLeft: 20, maxWidth: '100%' },
  shrinks: { flexShrink: 1 },
  figure: { minHeight: 48, justifyContent: 'center', maxWidth: '100%' },
  // As tall as a ledger's figure and its caption, so that the dots below stay still.
  pitch: { minHeight: 58, maxWidth: 300 },
  arrows: {
    position: 'absolute',
    top: (CIRCLE - TOUCH) / 2,
    left: -SPACE.tight,
    right: -SPACE.tight,
    flexDirection: 'row',
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
});
