import type { Ledger } from '@cashflow/core/model/rows';
import type { StatementPreview } from '@cashflow/core/statements/replies';
import { countOf } from '@cashflow/core/text/plural';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Banner } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import { Group } from '@/components/ui/Group';
import { Money } from '@/components/ui/Money';
import { Row } from '@/components/ui/Row';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { Text } from '@/components/ui/Text';
import { useToday } from '@/hooks/useToday';
import { dateLabel, rangeLabel } from '@/lib/locale/dates';
import { SPACE } from '@/lib/theme/tokens';
import { SkippedRows } from './SkippedRows';

export function PreviewFigures({
  ledger,
  preview,
  children,
}: PropsWithChildren<{ ledger: Ledger; preview: StatementPreview }>): ReactNode {
  const today = useToday(ledger);
  const { currency } = ledger;
  const { range, rowCount, cashflow, firstRows, reading } = preview;
  // That one has a banner of its own, with an action.
  const notices = preview.notices.filter((notice) => notice !== reading.oddRows?.message);
  const skipped = <SkippedRows rows={preview.skipped} count={preview.skippedCount} />;
  if (!range) {
    return (
      <>
        <Banner
          tone="warning"
          title="No row could be read"
          message="See why below, and correct the columns if they are wrong."
        />
        {skipped}
      </>
    );
  }
  const sides = [
    { label: 'Money in', tone: 'income', amountMinor: cashflow.incomeMinor },
    { label: 'Money out', tone: 'expense', amountMinor: cashflow.expenseMinor },
  ] as const;

  return (
    <>
      <Card wash={ledger.color}>
        <View>
          <Text variant="title">{countOf(rowCount, 'transaction')}</Text>
          <Text variant="caption" tone="muted">
            {rangeLabel(range, today)}
          </Text>
        </View>
        <View style={styles.sides}>
          {sides.map(({ label, ...money }) => (
            <View key={label} style={styles.side}>
              <Text variant="caption" tone="muted">
                {label}
              </Text>
              <Money currency={currency} {...money} />
            </View>
          ))}
        </View>
      </Card>
      {children}
      {skipped}
      {notices.map((notice) => (
        <Banner key={notice} message={notice} />
      ))}
      <SectionHeading title="First rows" />
      <Group>
        {firstRows.map(({ row, date, text, categoryName, amountMinor }) => (
          <Row
            key={row}
            title={text || categoryName || 'No description'}
            subtitle={[dateLabel(date), text && categoryName].filter(Boolean).join(' · ')}
            value={<Money signed tone="sign" currency={currency} amountMinor={amountMinor} />}
          />
        ))}
      </Group>
    </>
  );
}

const styles = StyleSheet.create({
  sides: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.between },
  side: { flexGrow: 1 },
});
