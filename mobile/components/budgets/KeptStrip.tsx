import type { PeriodFigures } from '@cashflow/core/budgets/history';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { isOver } from '@/lib/budgets/wording';
import { themedStyles } from '@/lib/theme/useColors';

/** A tick or a cross for each period, oldest first. The text beside it says the same. */
export function KeptStrip({ periods }: { periods: readonly PeriodFigures[] }): ReactNode {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.strip}>
      {periods.map((period) => {
        const over = isOver(period);
        return (
          <View key={period.start} style={[styles.cell, over ? styles.over : styles.kept]}>
            <Icon name={over ? 'close' : 'check'} size={14} tone={over ? 'expense' : 'income'} />
          </View>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  strip: { flexDirection: 'row', gap: 4 },
  cell: {
    flex: 1,
    maxWidth: 28,
    height: 24,
    borderRadius: 8,
    alignItems: 'center',
    justifyContent: 'center',
  },
  kept: { backgroundColor: colors.incomeTint },
  over: { backgroundColor: colors.expenseTint },
}));
