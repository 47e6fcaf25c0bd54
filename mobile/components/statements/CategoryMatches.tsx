import { namesakeOf } from '@cashflow/core/ledgers/categories';
import { PALETTE } from '@cashflow/core/ledgers/categorySets';
import type { Category } from '@cashflow/core/model/rows';
import {
  NEW_CATEGORY,
  NO_CATEGORY,
  parseCorrections,
  type CategoryMatch,
} from '@cashflow/core/statements/categoryMatches';
import type { StatementChoices } from '@cashflow/core/statements/choices';
import type { Reading } from '@cashflow/core/statements/reading';
import { countOf } from '@cashflow/core/text/plural';
import { useState, type ReactNode } from 'react';
import { Group } from '@/components/ui/Group';
import { Icon } from '@/components/ui/Icon';
import { OptionSheet, type Option } from '@/components/ui/OptionSheet';
import { Row } from '@/components/ui/Row';
import { useRecords } from '@/hooks/useLedgers';

interface Props {
  ledgerId: string;
  reading: Reading;
  /** The `categories` choice so far. */
  corrections: string | undefined;
  onChange: (choices: StatementChoices) => void;
}

/** The categories of its own kind come first. One of the other kind makes its rows refunds. */
function targetsFor(
  { asNew, kind, target }: CategoryMatch,
  categories: readonly Category[],
): Option<string>[] {
  const offered = categories.filter(({ id, archived }) => !archived || id === target);
  const asNewOption = {
    value: NEW_CATEGORY,
    label: `New: ${asNew.name}`,
    icon: asNew.icon,
    iconColor: PALETTE.slate,
  };
  // No second category of one name is ever made.
  const canBeNew = target === NEW_CATEGORY || !namesakeOf(categories, { name: asNew.name, kind });
  return [
    ...(canBeNew ? [asNewOption] : []),
    ...[...offered.filter((one) => one.kind === kind), ...offered.filter((one) => one.kind !== kind)].map(
      (one) => ({
        value: one.id,
        label: one.name,
        subtitle: one.kind === kind ? undefined : one.kind === 'income' ? 'Income' : 'Expense',
        icon: one.icon,
        iconColor: one.color,
      }),
    ),
    {
      value: NO_CATEGORY,
      label: 'Sort by merchant instead',
      icon: 'storefront-outline',
      iconColor: PALETTE.slate,
    },
  ];
}

/** Where each of the file's categories goes in this ledger, and the budgets that come with them. */
export function CategoryMatches({
  ledgerId,
  reading: { categories: matches, budgets, format },
  corrections,
  onChange,
}: Props): ReactNode {
  const [isOpen, setOpen] = useState(false);
  const [picking, setPicking] = useState<{ key: string; isOpen: boolean } | null>(null);
  const categories = useRecords(ledgerId, 'category');
  if (!matches) return null;
  const picked = matches.find(({ key }) => key === picking?.key);
  const fresh = matches.filter(({ target }) => target === NEW_CATEGORY).length;
  const matched = matches.filter(({ target }) => target !== NEW_CATEGORY && target !== NO_CATEGORY).length;

  return (
    <>
      <Group>
        <Row
          icon="shape-outline"
          title="Categories"
          subtitle={`${matched} matched to yours, ${fresh} new`}
          aria-expanded={isOpen}
          trailing={<Icon name={isOpen ? 'chevron-up' : 'chevron-down'} size={20} tone="muted" />}
          onPress={() => setOpen(!isOpen)}
        />
        {isOpen &&
          matches.map((match) => {
            const { label, icon, iconColor } =
              targetsFor(match, categories).find(({ value }) => value === match.target) ?? {};
            return (
              <Row
                key={match.key}
                {...{ icon, iconColor }}
                title={label ?? match.name}
                subtitle={`From “${match.name}” · ${countOf(match.count, 'row')}`}
                onPress={() => setPicking({ key: match.key, isOpen: true })}
              />
            );
          })}
        {budgets && budgets.added.length + budgets.overPlan > 0 && (
          <Row
            icon="chart-donut"
            title={`${countOf(budgets.added.length, 'budget')} from ${format}`}
            subtitle={budgetsLine(budgets)}
          />
        )}
      </Group>
      {picked && (
        <OptionSheet
          open={!!picking?.isOpen}
          onClose={() => setPicking({ key: picked.key, isOpen: false })}
          title={picked.name}
          options={targetsFor(picked, categories)}
          value={picked.target}
          onChange={(target) =>
            onChange({
              categories: JSON.stringify({ ...parseCorrections(corrections), [picked.key]: target }),
            })
          }
        />
      )}
    </>
  );
}

function budgetsLine({ added, overPlan }: NonNullable<Reading['budgets']>): string {
  const names = added.length > 3 ? `${added.slice(0, 3).join(', ')} and more` : added.join(', ');
  return [names && `${names}, with past months.`, overPlan > 0 && `${overPlan} more would need Pro.`]
    .filter(Boolean)
    .join(' ');
}
