import type { Category } from '@cashflow/core/model/rows';
import { memo, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { IconCircle } from '@/components/ui/Icon';
import { textScale } from '@/lib/theme/platformText';
import { COLUMN_WIDTH, RADIUS, SPACE } from '@/lib/theme/tokens';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';

interface Props {
  categories: readonly Pick<Category, 'id' | 'name' | 'icon' | 'color'>[];
  value: string | null;
  onChange: (id: string) => void;
}

/** Wide enough for "Subscriptions" on one line. */
const CELL_WIDTH = 80;
const CIRCLE = 38;
const MOST_COLUMNS = 4;
/** The least that a category adds to the grid's height. */
export const LEAST_CELL_SHARE = 64 / MOST_COLUMNS;

export function CategoryGrid({ categories, value, onChange }: Props): ReactNode {
  const room = Math.min(useWindowDimensions().width, COLUMN_WIDTH) - 2 * SPACE.screen;
  const columns = Math.min(MOST_COLUMNS, Math.max(1, Math.floor(room / (CELL_WIDTH * textScale()))));
  const choose = useLatestCallback(onChange);
  return (
    <View role="radiogroup" aria-label="Category" style={styles.grid}>
      {categories.map((category) => (
        <Cell
          key={category.id}
          category={category}
          chosen={category.id === value}
          columns={columns}
          onChoose={choose}
        />
      ))}
    </View>
  );
}

interface CellProps {
  category: Props['categories'][number];
  chosen: boolean;
  columns: number;
  onChoose: (id: string) => void;
}

const Cell = memo(function Cell({
  category: { id, name, icon, color },
  chosen,
  columns,
  onChoose,
}: CellProps): ReactNode {
  return (
    <Touchable
      role="radio"
      aria-label={name}
      aria-checked={chosen}
      onPress={() => onChoose(id)}
      style={[styles.cell, columns === 1 && styles.line, { width: `${Math.floor(1000 / columns) / 10}%` }]}
    >
      {chosen && (
        <View
          style={[styles.ring, columns > 1 ? styles.ringAbove : styles.ringBeside, { borderColor: color }]}
        />
      )}
      <IconCircle icon={icon} color={color} size={CIRCLE} solid={chosen} />
      <Text
        variant="micro"
        align={columns > 1 ? 'center' : undefined}
        tone={chosen ? 'text' : 'muted'}
        weight={chosen ? 'bold' : 'medium'}
        style={columns > 1 ? styles.name : styles.nameBeside}
      >
        {name}
      </Text>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: { alignItems: 'center', gap: 4, paddingTop: 6, paddingBottom: 2, borderRadius: RADIUS },
  ring: { position: 'absolute', width: CIRCLE + 8, height: CIRCLE + 8, borderWidth: 2, borderRadius: 999 },
  ringAbove: { top: 2 },
  ringBeside: { left: 0 },
  name: { alignSelf: 'stretch' },
  line: { flexDirection: 'row', gap: SPACE.between, paddingBottom: 6, paddingLeft: 4 },
  nameBeside: { flex: 1 },
});
