import type { Direction, Ledger } from '@cashflow/core/model/rows';
import type { Cause } from '@cashflow/core/trends/explanation';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { TransactionAvatar } from '@/components/transactions/TransactionAvatar';
import { IconCircle } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useCategoryLook } from '@/hooks/useCategoryLook';
import { useMerchantName } from '@/hooks/useMerchants';
import type { ExplainedChange } from '@/lib/db/explanationQueries';
import { moneyLabel } from '@/lib/locale/money';
import { reasonFor } from '@/lib/trends/explanationWording';
import { openFigure } from '@/lib/trends/links';
import { changeTone } from '@/lib/trends/wording';

interface Props {
  ledger: Ledger;
  explained: ExplainedChange;
  cause: Cause;
}

const NARROWEST_WITH_FULL_AVATARS = 340;

function useAvatarSize(): number {
  return useWindowDimensions().width >= NARROWEST_WITH_FULL_AVATARS ? 40 : 28;
}

/** Opens the cause's transactions in the period in view or, where it has none there, the earlier ones. */
function openCause({ subject, comparison }: ExplainedChange, { source, purchase, now }: Cause): void {
  if (purchase) return router.push({ pathname: '/transaction/[id]', params: { id: purchase.id } });
  const [nearest] = comparison.earlier;
  const earlier = { start: (comparison.earlier.at(-1) ?? nearest).start, end: nearest.end };
  openFigure(now.count > 0 || now.amountMinor !== 0 ? comparison.now : earlier, { ...subject, ...source });
}

export function CauseRow({ ledger: { id: ledgerId, currency }, explained, cause }: Props): ReactNode {
  const { subject, comparison, merchants } = explained;
  const { source, purchase } = cause;
  const lookOf = useCategoryLook(ledgerId);
  const size = useAvatarSize();
  const face = {
    ledgerId,
    categoryId: null,
    merchantName: null,
    merchantLogoUrl: null,
    ...source,
    ...merchants.find(({ merchantKey }) => merchantKey === source.merchantKey),
  };
  const merchantName = useMerchantName(face);
  const unnamed =
    purchase || subject.categoryId === undefined || merchants.length === 0
      ? lookOf(face.categoryId).name
      : 'No merchant';
  return (
    <Row
      title={merchantName ?? source.merchantKey ?? (purchase?.note || unnamed)}
      subtitle={reasonFor(cause, subject.type, comparison.basis, currency)}
      leading={<TransactionAvatar transaction={face} badge={false} size={size} />}
      value={<Difference amountMinor={cause.differenceMinor} type={subject.type} currency={currency} />}
      trailing={null}
      onPress={() => openCause(explained, cause)}
    />
  );
}

export function RestRow({
  explained,
  currency,
}: {
  explained: ExplainedChange;
  currency: string;
}): ReactNode {
  return (
    <Row
      title="Everything else"
      leading={<IconCircle icon="dots-horizontal" size={useAvatarSize()} />}
      value={
        <Difference amountMinor={explained.restMinor} type={explained.subject.type} currency={currency} />
      }
    />
  );
}

function Difference({
  amountMinor,
  type,
  currency,
}: {
  amountMinor: number;
  type: Direction;
  currency: string;
}): ReactNode {
  return (
    <Text weight="bold" tabular tone={changeTone({ differenceMinor: amountMinor }, type)}>
      {moneyLabel(amountMinor, currency, { signed: true })}
    </Text>
  );
}
