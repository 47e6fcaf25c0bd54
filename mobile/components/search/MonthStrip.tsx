import { monthOf, type DateRange } from '@cashflow/core/calendar/dates';
import type { Ledger } from '@cashflow/core/model/rows';
import { useEffect, useMemo, useRef, type ReactNode } from 'react';
import { FlatList, View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useLedgerQuery } from '@/hooks/useLedgerQuery';
import { useToday } from '@/hooks/useToday';
import { listedMonths } from '@/lib/db/listQueries';
import { dateLabel } from '@/lib/locale/dates';
import { textScale } from '@/lib/theme/platformText';
import { RADIUS, TOUCH } from '@/lib/theme/tokens';
import { themedStyles } from '@/lib/theme/useColors';
import type { FilterProps } from './FilterBar';

const CELL_WIDTH = 84;

export function useListedMonths(ledger: Ledger): DateRange[] | undefined {
  const today = useToday(ledger);
  return useLedgerQuery(ledger.id, ['listedMonths', today], (scope) => listedMonths(scope, today)).data;
}

/** All time, then the months that have transactions, from the newest back. */
export function MonthStrip({ ledger, filter, onChange }: FilterProps): ReactNode {
  const styles = useStyles();
  const today = useToday(ledger);
  const months = useListedMonths(ledger);
  const choices = useMemo((): Partial<DateRange>[] => [{}, ...(months ?? [monthOf(today)])], [months, today]);
  const chosen = choices.findIndex(({ start, end }) => start === filter.from && end === filter.to);
  const width = CELL_WIDTH * textScale();

  const list = useRef<FlatList>(null);
  useEffect(() => {
    if (chosen >= 0) list.current?.scrollToOffset({ offset: Math.max(0, chosen - 1) * width });
  }, [chosen, width]);

  return (
    <View role="radiogroup" aria-label="Month" style={[styles.strip, { flexBasis: 2 * width }]}>
      <View style={styles.track} />
      <FlatList
        ref={list}
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        data={choices}
        windowSize={3}
        initialNumToRender={7}
        keyExtractor={({ start }) => start ?? 'all'}
        getItemLayout={(_, index) => ({ index, length: width, offset: index * width })}
        renderItem={({ item: { start, end }, index }) => (
          <Touchable
            role="radio"
            aria-label={start ? dateLabel(start, 'monthYear') : 'All time'}
            aria-checked={index === chosen}
            onPress={() => onChange({ from: start, to: end })}
            style={[styles.cell, { width }]}
          >
            <View style={[styles.pill, index === chosen && styles.chosen]}>
              <Text
                variant="label"
                weight="semibold"
                align="center"
                tone={index === chosen ? 'onAccent' : 'muted'}
              >
                {start ? dateLabel(start, 'shortMonthYear') : 'All time'}
              </Text>
            </View>
          </Touchable>
        )}
      />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  strip: { flexGrow: 1, flexShrink: 1, borderRadius: RADIUS, overflow: 'hidden' },
  track: {
    position: 'absolute',
    top: 4,
    bottom: 4,
    left: 0,
    right: 0,
    borderRadius: RADIUS,
    backgroundColor: colors.fill,
  },
  cell: { minHeight: TOUCH, paddingVertical: 4 },
  pill: { flexGrow: 1, justifyContent: 'center', borderRadius: RADIUS },
  chosen: { backgroundColor: colors.accent },
}));
