import { countOf } from '@cashflow/core/text/plural';
import type { Tally } from '@cashflow/core/trends/points';
import type { ReactNode } from 'react';
import { TransactionAvatar } from '@/components/transactions/TransactionAvatar';
import { Group } from '@/components/ui/Group';
import { IconCircle } from '@/components/ui/Icon';
import { Money } from '@/components/ui/Money';
import { Note } from '@/components/ui/Note';
import { Row, type RowProps } from '@/components/ui/Row';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { Failure } from '@/components/ui/States';
import { useBook } from '@/hooks/useLedgers';
import { useMerchantName } from '@/hooks/useMerchants';
import type { MerchantTally } from '@/lib/db/merchantTotals';
import { openFigure } from '@/lib/trends/links';
import { spanLabel } from '@/lib/trends/wording';
import type { TrendProps } from './CategoryTrendScreen';
import { useTopSources } from './useCategoryTrend';

export function TopSources({ ledger, trend }: TrendProps): ReactNode {
  const { subject, timeline } = trend;
  const { tagsById } = useBook(ledger.id);
  const { data, error } = useTopSources(ledger.id, subject, trend.totals.whole[0]?.range ?? trend.range);
  if (error) return <Failure error={error} />;
  if (!data) return null;
  const { range, merchants, tags } = data;
  const span = spanLabel(range, timeline.today);
  return (
    <>
      {merchants.length > 0 && (
        <>
          <SectionHeading title="Top merchants" />
          <Group>
            {merchants.map(({ merchantKey, ...merchant }) => (
              <MerchantRow
                key={merchantKey}
                merchant={{ ...merchant, merchantKey, ledgerId: ledger.id }}
                currency={ledger.currency}
                onPress={() => openFigure(range, { ...subject, merchantKey })}
              />
            ))}
          </Group>
          <Note>Totals for {span}.</Note>
        </>
      )}
      {tags.length > 0 && (
        <>
          <SectionHeading title="Top tags" />
          <Group>
            {tags.map(({ tagId, ...tally }) => (
              <TallyRow
                key={tagId}
                title={tagsById.get(tagId)?.name ?? ''}
                leading={<IconCircle icon="pound" />}
                tally={tally}
                currency={ledger.currency}
                onPress={() => openFigure(range, { ...subject, tagId })}
              />
            ))}
          </Group>
          <Note>Totals for {span}. A transaction counts under each of its tags.</Note>
        </>
      )}
    </>
  );
}

interface MerchantProps {
  merchant: MerchantTally & { ledgerId: string; categoryId: string | null };
  currency: string;
  onPress: () => void;
}

function MerchantRow({ merchant, ...row }: MerchantProps): ReactNode {
  const name = useMerchantName(merchant) ?? merchant.merchantKey;
  return (
    <TallyRow
      title={name}
      leading={<TransactionAvatar transaction={merchant} badge={false} />}
      tally={merchant}
      {...row}
    />
  );
}

function TallyRow({ tally, currency, ...row }: RowProps & { tally: Tally; currency: string }): ReactNode {
  return (
    <Row
      subtitle={countOf(tally.count, 'transaction')}
      value={<Money amountMinor={tally.amountMinor} currency={currency} />}
      trailing={null}
      {...row}
    />
  );
}
