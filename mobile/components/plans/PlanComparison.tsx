import { FREE_BUDGET_LIMIT, FREE_LEDGER_LIMIT } from '@cashflow/core/plans/limits';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Group } from '@/components/ui/Group';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { SPACE } from '@/lib/theme/tokens';
import { hasLargeText } from '@/lib/theme/typography';

type Allowance = string | boolean;

const FEATURES: [name: string, free: Allowance, pro: Allowance][] = [
  ['Ledgers', String(FREE_LEDGER_LIMIT), 'Unlimited'],
  ['Budgets', String(FREE_BUDGET_LIMIT), 'Unlimited'],
  ['Bank sync and net worth', false, true],
  ['Shared ledgers', false, true],
  ['Flow diagram', false, true],
  ['Trends and export', true, true],
];

const inWords = (allowance: Allowance): string =>
  typeof allowance === 'string' ? allowance : allowance ? 'Yes' : 'No';

export function PlanComparison(): ReactNode {
  if (hasLargeText()) {
    return (
      <Group>
        {FEATURES.map(([name, free, pro]) => (
          <View key={name} style={styles.padded}>
            <Text variant="strong">{name}</Text>
            <Text tone="muted">{`Free: ${inWords(free)} · Pro: ${inWords(pro)}`}</Text>
          </View>
        ))}
      </Group>
    );
  }
  return (
    <Group>
      <Line name="" free="Free" pro="Pro" />
      {FEATURES.map(([name, free, pro]) => (
        <Line key={name} name={name} free={free} pro={pro} />
      ))}
    </Group>
  );
}

function Line({ name, free, pro }: { name: string; free: Allowance; pro: Allowance }): ReactNode {
  const spoken = name ? `${name}. Free: ${inWords(free)}. Pro: ${inWords(pro)}` : undefined;
  return (
    <View
      accessible
      role="group"
      aria-label={spoken}
      aria-hidden={!name}
      style={[styles.padded, styles.line]}
    >
      <Text style={styles.name}>{name}</Text>
      <Cell allowance={free} tone="muted" width={44} />
      <Cell allowance={pro} tone="text" width={76} />
    </View>
  );
}

function Cell({
  allowance,
  tone,
  width,
}: {
  allowance: Allowance;
  tone: 'muted' | 'text';
  width: number;
}): ReactNode {
  return (
    <View style={[styles.cell, { minWidth: width }]}>
      {typeof allowance === 'string' ? (
        <Text variant="label" weight="semibold" tone={tone}>
          {allowance}
        </Text>
      ) : (
        <Icon name={allowance ? 'check' : 'minus'} size={18} tone={tone} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  padded: { paddingHorizontal: SPACE.rowX, paddingVertical: 9 },
  line: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  name: { flex: 1 },
  cell: { alignItems: 'center' },
});
