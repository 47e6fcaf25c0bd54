import type { Category } from '@cashflow/core/model/rows';
import type { ReactNode } from 'react';
import { Group } from '@/components/ui/Group';
import { Row } from '@/components/ui/Row';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useCurrentLedger } from '@/hooks/useLedgers';
import { balanceLabel } from '@/lib/budgets/wording';
import type { MergeEffect } from '@/lib/db/categoryDeletion';
import { moneyLabel } from '@/lib/locale/money';

interface Props {
  effect: MergeEffect;
  category: Category;
  replacement: Category;
  addsLimit: boolean;
  onAddsLimit: (addsLimit: boolean) => void;
}

/** "€160.00 left becomes €290.00 over. Kept 9 of 12 becomes 4 of 12." */
export function effectSentences(
  { before, after, addableMinor }: MergeEffect,
  addsLimit: boolean,
  currency: string,
): string {
  const extraMinor = addsLimit ? (addableMinor ?? 0) : 0;
  const was = before.current && balanceLabel(before.current, currency, false);
  const will =
    after.current &&
    balanceLabel(
      { ...after.current, availableMinor: after.current.availableMinor + extraMinor },
      currency,
      false,
    );
  const finished = after.record.periods.length;
  return (
    [
      was && (was === will ? `It still has ${was}.` : `${was} becomes ${will}.`),
      after.record.kept !== before.record.kept &&
        `Kept ${before.record.kept} of ${finished} becomes ${after.record.kept} of ${finished}.`,
    ]
      .filter(Boolean)
      .join(' ') || 'Its record stays as it is.'
  );
}

export function MergeEffectRows({ effect, category, replacement, addsLimit, onAddsLimit }: Props): ReactNode {
  const { currency } = useCurrentLedger();
  const follows = effect.budget.categoryId === category.id;
  return (
    <Group>
      <Row
        icon="target"
        title={
          follows
            ? `The budget carries over to ${replacement.name}`
            : `The ${replacement.name} budget will count both`
        }
        subtitle={effectSentences(effect, addsLimit, currency)}
      />
      {effect.addableMinor !== null && (
        <SwitchRow
          title={`Add ${moneyLabel(effect.addableMinor, currency)} to its limit`}
          subtitle={`What ${category.name} had, from this period on`}
          value={addsLimit}
          onChange={onAddsLimit}
        />
      )}
    </Group>
  );
}
