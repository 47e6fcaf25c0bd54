import type { Ledger } from '@cashflow/core/model/rows';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Group } from '@/components/ui/Group';
import { IconCircle } from '@/components/ui/Icon';
import { InViewFirst } from '@/components/ui/InViewFirst';
import { Row } from '@/components/ui/Row';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useDevice } from '@/hooks/useDevice';
import { useCurrentLedger, useLedgers } from '@/hooks/useLedgers';
import { useNewLedger } from '@/hooks/useNewLedger';
import { SPACE } from '@/lib/theme/tokens';
import { useColors } from '@/lib/theme/useColors';
import { LEDGER_ROW_HEIGHT, LedgerNetRow } from './LedgerRow';
import { usePeriodCashflows } from './useCashflows';

const FOLD = { after: 110, each: LEDGER_ROW_HEIGHT };

/** An archived ledger is offered only while it is the one on screen. */
export function useSwitchableLedgers(): Ledger[] {
  const current = useCurrentLedger();
  return useLedgers().filter(({ id, archivedAt }) => !archivedAt || id === current.id);
}

export function LedgerSwitcher({ open, onClose }: { open: boolean; onClose: () => void }): ReactNode {
  return (
    <Sheet open={open} onClose={onClose} title="Ledgers">
      <Choices onClose={onClose} />
    </Sheet>
  );
}

// Apart from the sheet, which every screen holds, so that it costs nothing while closed.
function Choices({ onClose }: { onClose: () => void }): ReactNode {
  const device = useDevice();
  const { pressed } = useColors();
  const current = useCurrentLedger();
  const ledgers = useSwitchableLedgers();
  const cashflows = usePeriodCashflows(ledgers);
  // One heading serves for all, unless a ledger is read another way.
  const areAlike = ledgers.every(({ rhythm, isBusiness }) => rhythm === 'month' && !isBusiness);
  const newLedger = useNewLedger();
  const closeAnd = (action: () => void) => (): void => {
    onClose();
    action();
  };

  return (
    <>
      {areAlike && (
        <Text variant="label" tone="muted" align="right" style={styles.caption}>
          Net this month
        </Text>
      )}
      <Group fold={FOLD}>
        {ledgers.map((ledger) => {
          const chosen = ledger.id === current.id;
          return (
            <View key={ledger.id} style={chosen && { backgroundColor: pressed }}>
              <LedgerNetRow
                ledger={ledger}
                asOnHome={!areAlike}
                role="radio"
                aria-checked={chosen}
                icon={undefined}
                leading={<IconCircle icon={ledger.icon} color={ledger.color} solid={chosen} />}
                cashflow={cashflows[ledger.id]}
                onPress={closeAnd(() => device.chooseLedger(ledger.id))}
              />
            </View>
          );
        })}
      </Group>
      <InViewFirst after={FOLD.after + ledgers.length * FOLD.each}>
        <Group>
          <Row icon="plus" title="New ledger" onPress={closeAnd(newLedger)} />
          <Row
            icon="book-multiple-outline"
            title="All ledgers"
            onPress={closeAnd(() => router.navigate('/ledgers'))}
          />
          <Row
            icon="tune-variant"
            title="Ledger settings"
            onPress={closeAnd(() => router.navigate('/ledger/settings'))}
          />
        </Group>
      </InViewFirst>
    </>
  );
}

const styles = StyleSheet.create({
  caption: { paddingHorizontal: SPACE.rowX, marginBottom: -6 },
});
