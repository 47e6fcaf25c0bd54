import type { CalendarDate } from '@cashflow/core/calendar/dates';
import type { Ledger } from '@cashflow/core/model/rows';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Money } from '@/components/ui/Money';
import { Text } from '@/components/ui/Text';
import { useToday } from '@/hooks/useToday';
import { dayLabel } from '@/lib/locale/dates';
import { SPACE } from '@/lib/theme/tokens';

export const DayHeading = memo(function DayHeading({
  ledger,
  date,
  netMinor,
}: {
  ledger: Ledger;
  date: CalendarDate;
  netMinor?: number;
}): ReactNode {
  const today = useToday(ledger);
  return (
    <View style={styles.heading}>
      <Text variant="label" weight="semibold" tone="muted" role="heading" aria-level={2}>
        {dayLabel(date, today)}
      </Text>
      {netMinor ? (
        <Money
          variant="label"
          weight="semibold"
          tone="muted"
          signed
          amountMinor={netMinor}
          currency={ledger.currency}
        />
      ) : null}
    </View>
  );
});

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACE.tight,
    paddingLeft: 4,
    paddingRight: SPACE.rowX + 1,
    paddingTop: 4,
    paddingBottom: SPACE.tight,
  },
});
