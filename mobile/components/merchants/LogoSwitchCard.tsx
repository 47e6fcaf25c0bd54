import { logoPathOf } from '@cashflow/core/merchants/catalogue';
import type { Category, Transaction } from '@cashflow/core/model/rows';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { TransactionAvatar } from '@/components/transactions/TransactionAvatar';
import { Group } from '@/components/ui/Group';
import { Row } from '@/components/ui/Row';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { Text } from '@/components/ui/Text';
import { useLedgerQuery } from '@/hooks/useLedgerQuery';
import { useCurrentLedger, useReadOnlyReason, useRecords } from '@/hooks/useLedgers';
import { useLedgerWrites } from '@/hooks/useLedgerWrites';
import { useMerchantName } from '@/hooks/useMerchants';
import { recentLogoTransactions } from '@/lib/db/merchantQueries';
import { showError } from '@/lib/feedback/toast';
import { RADIUS, SPACE } from '@/lib/theme/tokens';
import { hasLargeText } from '@/lib/theme/typography';
import { themedStyles } from '@/lib/theme/useColors';

type Sample = Pick<
  Transaction,
  'ledgerId' | 'categoryId' | 'merchantKey' | 'merchantName' | 'merchantLogoUrl'
>;

const EXAMPLES = [
  { id: 'lidl', name: 'Lidl', category: 'Groceries' },
  { id: 'starbucks', name: 'Starbucks', category: 'Eating out' },
  { id: 'netflix', name: 'Netflix', category: 'Subscriptions' },
];

function examplesFor(ledgerId: string, categories: Category[]): Sample[] {
  return EXAMPLES.map(({ id, name, category }, place) => ({
    ledgerId,
    categoryId: (categories.find((own) => own.name === category) ?? categories[place])?.id ?? null,
    merchantKey: null,
    merchantName: name,
    merchantLogoUrl: logoPathOf(id),
  }));
}

/** The current ledger's switch, over a preview of its own latest merchants. */
export function LogoSwitchCard(): ReactNode {
  const styles = useStyles();
  const ledger = useCurrentLedger();
  const { update } = useLedgerWrites(ledger.id);
  const isReadOnly = useReadOnlyReason(ledger) !== null || ledger.role !== 'owner';
  const categories = useRecords(ledger.id, 'category');
  const { data: own } = useLedgerQuery(ledger.id, ['recentLogoTransactions'], (scope) =>
    recentLogoTransactions(scope, EXAMPLES.length),
  );
  const samples = own?.length === 0 ? examplesFor(ledger.id, categories) : own;
  const title = 'Merchant logos';
  const subtitle = ledger.showMerchantLogos
    ? 'Loaded from your Cashflow server, so nobody else learns where you shop.'
    : 'Imported transactions show category icons, and no logos are loaded.';
  const turn = (showMerchantLogos: boolean): void => void update({ showMerchantLogos }).catch(showError);

  return (
    <Group>
      <View>
        {isReadOnly ? (
          <Row title={title} subtitle={subtitle} value={ledger.showMerchantLogos ? 'On' : 'Off'} />
        ) : (
          <SwitchRow title={title} subtitle={subtitle} value={ledger.showMerchantLogos} onChange={turn} />
        )}
        <View role="group" aria-label="Preview" style={styles.preview}>
          <Text variant="micro" tone="muted">
            {own?.length === 0 ? 'Example' : 'Preview'}
          </Text>
          <View style={styles.samples}>
            {samples?.map((sample) => (
              <PreviewItem key={sample.merchantKey ?? sample.merchantName} sample={sample} />
            ))}
          </View>
        </View>
      </View>
      <Row title="Logo credits" onPress={() => router.push('/credits')} />
    </Group>
  );
}

function PreviewItem({ sample }: { sample: Sample }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.sample}>
      <TransactionAvatar transaction={sample} size={48} />
      <Text variant="label" align={hasLargeText() ? undefined : 'center'} style={styles.name}>
        {useMerchantName(sample)}
      </Text>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  preview: {
    marginHorizontal: SPACE.rowX,
    marginBottom: SPACE.rowX,
    padding: SPACE.between,
    gap: SPACE.tight,
    borderRadius: RADIUS - 6,
    borderWidth: 1,
    borderColor: colors.outline,
  },
  samples: { minHeight: 74, flexDirection: hasLargeText() ? 'column' : 'row', gap: SPACE.tight },
  sample: hasLargeText()
    ? { flexDirection: 'row', alignItems: 'center', gap: SPACE.between }
    : { flex: 1, alignItems: 'center', gap: SPACE.tight },
  name: { flexShrink: 1, maxWidth: '100%' },
}));
