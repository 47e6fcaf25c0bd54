import { LEDGER_TEMPLATES, templateOf } from '@cashflow/core/ledgers/templates';
import type { Ledger } from '@cashflow/core/model/rows';
import { countOf } from '@cashflow/core/text/plural';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { FieldFrame } from '@/components/forms/FieldFrame';
import { OptionRow } from '@/components/forms/OptionField';
import { Group } from '@/components/ui/Group';
import { Text } from '@/components/ui/Text';
import { useBook, useLedgers } from '@/hooks/useLedgers';
import { SPACE } from '@/lib/theme/tokens';
import { ledgerOption } from './LedgerPill';

interface Props {
  /** A template's id, or the id of the ledger to copy. */
  value: string;
  currency: string;
  onChange: (value: string) => void;
}

export function StartingPoint({ value, currency, onChange }: Props): ReactNode {
  const ledgers = useLedgers();
  const [first] = ledgers;
  const template = templateOf(value);
  const source = ledgers.find(({ id }) => id === value);
  return (
    <Group>
      <FieldFrame label="Start from">
        <View role="radiogroup" aria-label="Start from">
          <ChipRow wrap>
            {Object.entries(LEDGER_TEMPLATES).map(([id, { name, icon }]) => (
              <Chip key={id} label={name} icon={icon} selected={id === value} onPress={() => onChange(id)} />
            ))}
            {first && (
              <Chip
                label="Copy"
                icon="content-copy"
                selected={!!source}
                onPress={() => onChange((source ?? first).id)}
              />
            )}
          </ChipRow>
        </View>
        {template && (
          <Text variant="caption" tone="muted">
            {template.categories.length > 0
              ? `${template.categories.map(({ name }) => name).join(', ')}. You can change them later.`
              : 'No categories. You add your own.'}
          </Text>
        )}
      </FieldFrame>
      {source && (
        <View>
          <OptionRow
            label="Ledger to copy"
            options={ledgers.map(ledgerOption)}
            value={value}
            onChange={onChange}
          />
          <CopySummary source={source} currency={currency} />
        </View>
      )}
    </Group>
  );
}

function CopySummary({ source, currency }: { source: Ledger; currency: string }): ReactNode {
  const { category, tag, budget } = useBook(source.id).rows;
  const copied = `${countOf(category.length, 'category', 'categories')} and ${countOf(tag.length, 'tag')}`;
  const budgets =
    source.currency === currency
      ? ' Running budgets come too, without their past periods.'
      : ` Budgets stay behind, because their limits are in ${source.currency}.`;
  return (
    <Text variant="caption" tone="muted" style={styles.summary}>
      {`Copies ${copied}, and no transactions.${budget.length > 0 ? budgets : ''}`}
    </Text>
  );
}

const styles = StyleSheet.create({
  summary: { paddingHorizontal: SPACE.rowX, paddingBottom: SPACE.rowY },
});
