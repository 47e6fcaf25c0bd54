import { isCorrected } from '@cashflow/core/merchants/choices';
import type { Direction } from '@cashflow/core/model/rows';
import { countOf } from '@cashflow/core/text/plural';
import { useState, type ReactNode } from 'react';
import { TransactionAvatar } from '@/components/transactions/TransactionAvatar';
import { Button } from '@/components/ui/Button';
import { OptionRow } from '@/components/forms/OptionField';
import { categoryOptions } from '@/components/forms/options';
import { Group } from '@/components/ui/Group';
import { OptionSheet } from '@/components/ui/OptionSheet';
import { Row } from '@/components/ui/Row';
import { useLedgerQuery } from '@/hooks/useLedgerQuery';
import { useRecords } from '@/hooks/useLedgers';
import { useCorrection, useOwnMerchants } from '@/hooks/useMerchants';
import { mergedMerchants } from '@/lib/db/merchantQueries';
import { MerchantTransferRow } from './MerchantTransferRow';
import { useMerchantEdits } from './useMerchantEdits';

const AUTOMATIC = { value: null, label: 'Automatic', icon: 'auto-fix', iconColor: '#64748B' };

interface Props {
  ledgerId: string;
  merchantKey: string;
  type: Direction;
}

/** How a merchant is filed, which others it is merged with, and the way back from every correction. */
export function MerchantSettings({ ledgerId, merchantKey, type }: Props): ReactNode {
  const edits = useMerchantEdits(ledgerId, merchantKey);
  const correction = useCorrection(ledgerId, merchantKey);
  const categories = useRecords(ledgerId, 'category').filter(
    ({ id, kind, archived }) => id === correction.categoryId || (kind === type && !archived),
  );
  const merged = useLedgerQuery(ledgerId, ['mergedMerchants', merchantKey], (scope) =>
    mergedMerchants(scope, merchantKey),
  );
  const [isMerging, setMerging] = useState(false);
  const others =
    useOwnMerchants(ledgerId, isMerging).data?.filter((one) => one.merchantKey !== merchantKey) ?? [];

  return (
    <>
      <Group>
        {!correction.isTransfer && (
          <OptionRow<string | null>
            label="Usual category"
            options={[AUTOMATIC, ...categoryOptions(categories)]}
            value={correction.categoryId}
            onChange={(chosen) => edits.setUsual(categories.find(({ id }) => id === chosen) ?? null)}
          />
        )}
        <MerchantTransferRow ledgerId={ledgerId} merchantKey={merchantKey} />
        <Row icon="call-merge" title="Merge into another merchant" onPress={() => setMerging(true)} />
        {merged.data?.map(({ key, text }) => (
          <Row
            key={key}
            title="Merged in"
            subtitle={text}
            trailing={
              <Button
                compact
                kind="text"
                label="Separate"
                aria-label={`Separate ${text}`}
                onPress={() => edits.separate(key)}
              />
            }
          />
        ))}
        {isCorrected({ ...correction, isTransfer: null }) && (
          <Row icon="restore" title="Reset name, logo and category" trailing={null} onPress={edits.reset} />
        )}
      </Group>
      <OptionSheet
        open={isMerging}
        onClose={() => setMerging(false)}
        title="Merge into"
        options={others.map((other) => ({
          value: other.merchantKey,
          label: other.merchantName,
          subtitle: countOf(other.count, 'transaction'),
          leading: <TransactionAvatar transaction={other} badge={false} />,
        }))}
        onChange={(key) => others.filter((other) => other.merchantKey === key).forEach(edits.mergeInto)}
      />
    </>
  );
}
