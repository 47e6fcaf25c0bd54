import { namesakeOf } from '@cashflow/core/ledgers/categories';
import { seedFor, type CategorySeed } from '@cashflow/core/ledgers/categorySets';
import type { Direction } from '@cashflow/core/model/rows';
import { likelyFor } from '@cashflow/core/sorting/likely';
import { leastUsedColor } from '@cashflow/core/sorting/newCategory';
import type { CategoryTotal } from '@cashflow/core/transactions/totals';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CategoryGrid } from '@/components/forms/CategoryGrid';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { Text } from '@/components/ui/Text';
import { useBook } from '@/hooks/useLedgers';
import type { UnsortedMerchant } from '@/lib/db/sortingQueries';
import { SPACE } from '@/lib/theme/tokens';
import { NewCategorySheet } from './NewCategorySheet';
import type { Sorting } from './useSorting';

interface Props {
  ledgerId: string;
  merchant: UnsortedMerchant;
  totals: CategoryTotal[];
  sorting: Sorting;
}

/** Every place that a merchant can go, each one tap away. The grid never reorders, so the thumb learns it. */
export function Destinations({ ledgerId, merchant, totals, sorting }: Props): ReactNode {
  const { rows, categoriesById } = useBook(ledgerId);
  const [isNaming, setNaming] = useState(false);
  const likely = likelyFor(merchant, {
    categories: [...categoriesById.values()],
    choices: rows.merchantChoice,
    totals,
  });
  const missing = likely.missing && seedFor(likely.missing, leastUsedColor(rows.category));
  const create = (seed: CategorySeed): void => sorting.fileUnderNew(merchant, seed);

  function grid(title: string, kind: Direction): ReactNode {
    const categories = rows.category.filter((category) => category.kind === kind && !category.archived);
    if (categories.length === 0) return null;
    return (
      <View style={styles.section}>
        <Caption>{title}</Caption>
        <CategoryGrid
          categories={categories}
          value={null}
          onChange={(id) =>
            categories.filter((one) => one.id === id).forEach((one) => sorting.file(merchant, one))
          }
        />
      </View>
    );
  }

  return (
    <>
      <View role="group" aria-label="Likely">
        <Caption>Likely</Caption>
        <ChipRow key={merchant.key}>
          {missing && !namesakeOf(rows.category, missing) && (
            <Chip
              selected
              role="button"
              icon={missing.icon}
              label={`Add ${missing.name}`}
              onPress={() => create(missing)}
            />
          )}
          {likely.categories.map((category) => (
            <Chip
              key={category.id}
              icon={category.icon}
              iconColor={category.color}
              label={category.name}
              onPress={() => sorting.file(merchant, category)}
            />
          ))}
        </ChipRow>
        <ChipRow wrap>
          <Chip
            role="button"
            selected={likely.isTransfer}
            icon="swap-horizontal"
            label="Transfer"
            onPress={() => sorting.markTransfer(merchant)}
          />
          <Chip icon="plus" label="New category" onPress={() => setNaming(true)} />
        </ChipRow>
      </View>
      {grid('All categories', merchant.type)}
      {merchant.type === 'income' && grid('Or money back for', 'expense')}
      <NewCategorySheet
        open={isNaming}
        onClose={() => setNaming(false)}
        kind={merchant.type}
        categories={rows.category}
        onCreate={create}
      />
    </>
  );
}

function Caption({ children }: { children: string }): ReactNode {
  return (
    <Text variant="label" tone="muted" style={styles.caption}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACE.tight / 2 },
  caption: { paddingHorizontal: 4 },
});
