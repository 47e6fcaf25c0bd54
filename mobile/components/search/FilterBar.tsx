import type { Ledger } from '@cashflow/core/model/rows';
import isEqual from 'fast-deep-equal';
import { memo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { useBook } from '@/hooks/useLedgers';
import { useToday } from '@/hooks/useToday';
import type { TransactionFilter } from '@/lib/db/transactionFilter';
import { SPACE, WRAPPING_ROW } from '@/lib/theme/tokens';
import { FilterSheet } from './FilterSheet';
import { activeFilters } from './filterWords';
import { MonthStrip } from './MonthStrip';
import { useFilterMerchantName } from './useFilterMerchantName';

export interface FilterProps {
  ledger: Ledger;
  filter: TransactionFilter;
  /** Gets only the parts that change. */
  onChange: (parts: TransactionFilter) => void;
}

export const FilterBar = memo(function FilterBar(props: FilterProps): ReactNode {
  const { ledger, filter, onChange } = props;
  const [open, setOpen] = useState(false);
  const merchantName = useFilterMerchantName(ledger.id, filter);
  const active = activeFilters(filter, ledger, useBook(ledger.id), useToday(ledger), merchantName);
  return (
    <View style={styles.bar}>
      <View style={styles.line}>
        <MonthStrip {...props} />
        <Chip icon="tune-variant" label="Filters" onPress={() => setOpen(true)} />
      </View>
      {active.length > 0 && (
        <ChipRow wrap>
          {active.map(({ label, without }) => (
            <Chip
              key={Object.keys(without)[0]}
              label={label}
              aria-label={`Remove filter ${label}`}
              trailingIcon="close"
              onPress={() => onChange(without)}
            />
          ))}
        </ChipRow>
      )}
      <FilterSheet open={open} onClose={() => setOpen(false)} {...props} />
    </View>
  );
}, isEqual);

const styles = StyleSheet.create({
  bar: { marginVertical: -4 },
  line: { ...WRAPPING_ROW, columnGap: SPACE.tight },
});
