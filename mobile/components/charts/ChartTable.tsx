import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { figureOf, type ChartModel, type Series, type Slot } from '@/lib/charts/model';
import { moneyLabel } from '@/lib/locale/money';
import { SPACE, TOUCH, WRAPPING_ROW } from '@/lib/theme/tokens';
import { hasLargeText } from '@/lib/theme/typography';
import { themedStyles } from '@/lib/theme/useColors';
import { SlotNote } from './Readout';

const LONGEST_FIGURE_IN_A_COLUMN = 10;

/** The chart's figures as text, newest first. */
export function ChartTable({ model }: { model: ChartModel }): ReactNode {
  const styles = useStyles();
  const [showsAll, setShowsAll] = useState(false);
  const { series, guide, currency } = model;
  const largest = Math.max(0, ...series.flatMap(({ values }) => values.map((value) => Math.abs(value ?? 0))));
  const crowded = series.length > 1 && moneyLabel(largest, currency).length > LONGEST_FIGURE_IN_A_COLUMN;
  const stacked = series.length > 2 || crowded || hasLargeText();
  const firstRows = stacked ? 4 : 12;
  const rows = model.slots
    .map((slot, index) => ({ slot, index }))
    .filter(({ index }) => (series[0]?.values[index] ?? null) !== null)
    .reverse();
  return (
    <View>
      <View role="table" aria-label={model.label}>
        {!stacked && (
          <View role="row" style={styles.columns}>
            {['Period', ...series.map(({ name }) => name)].map((name, column) => (
              <View key={column} role="columnheader" style={column === 0 ? styles.title : styles.column}>
                <Text variant="label" tone="muted" align={column === 0 ? undefined : 'right'}>
                  {name}
                </Text>
              </View>
            ))}
          </View>
        )}
        {rows.slice(0, showsAll ? undefined : firstRows).map(({ slot, index }) => (
          <View key={index} role="row" style={[styles.row, !stacked && styles.columns]}>
            <View role="rowheader" style={!stacked && styles.title}>
              <Text variant="label" weight="semibold">
                {slot.title}
              </Text>
              {stacked && <SlotNote slot={slot} />}
            </View>
            {series.map((each, column) => (
              <View key={column} role="cell" style={!stacked && styles.column}>
                <Figure series={each} slot={slot} index={index} currency={currency} named={stacked} />
              </View>
            ))}
            {!stacked && slot.note ? (
              <View role="cell" style={styles.note}>
                <SlotNote slot={slot} />
              </View>
            ) : null}
          </View>
        ))}
      </View>
      {rows.length > firstRows && !showsAll && (
        <Button compact kind="text" label={`Show all ${rows.length}`} onPress={() => setShowsAll(true)} />
      )}
      {guide && (
        <Text variant="label" tone="muted" style={styles.guide}>
          {guide.name}: {moneyLabel(guide.value, currency)}
        </Text>
      )}
    </View>
  );
}

interface FigureProps {
  series: Series;
  slot: Slot;
  index: number;
  currency: string;
  named: boolean;
}

function Figure({ series, slot, index, currency, named }: FigureProps): ReactNode {
  const styles = useStyles();
  const { values, onOpen } = series;
  const name = series.nameAt?.(index) ?? series.name;
  const value = values[index] ?? null;
  const figure = figureOf(value, currency);
  const content = (
    <>
      {named && (
        <Text variant="caption" tone="muted" style={styles.name}>
          {name}
        </Text>
      )}
      <Text variant="label" weight={onOpen ? 'bold' : 'medium'} tabular align="right" style={styles.amount}>
        {figure}
      </Text>
    </>
  );
  if (!onOpen || value === null) return <View style={styles.figure}>{content}</View>;
  return (
    <Touchable
      aria-label={`${slot.title}, ${name}, ${figure}`}
      onPress={() => onOpen(index)}
      style={styles.figure}
    >
      {content}
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  row: { borderTopWidth: 1, borderColor: colors.divider, paddingTop: SPACE.tight },
  columns: { ...WRAPPING_ROW, columnGap: SPACE.tight, paddingTop: 0 },
  note: { width: '100%', marginTop: -12, marginBottom: SPACE.tight, pointerEvents: 'none' },
  title: { flex: 4.5, paddingVertical: SPACE.tight },
  column: { flex: 3 },
  figure: { ...WRAPPING_ROW, minHeight: TOUCH, alignContent: 'center', columnGap: SPACE.tight },
  name: { maxWidth: '100%' },
  amount: { maxWidth: '100%', marginLeft: 'auto' },
  guide: { borderTopWidth: 1, borderColor: colors.divider, paddingTop: SPACE.between },
}));
