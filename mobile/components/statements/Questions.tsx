import type { StatementChoices } from '@cashflow/core/statements/choices';
import { withRate } from '@cashflow/core/statements/rates';
import type { SampleRow, StatementQuestion } from '@cashflow/core/statements/reading';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Banner } from '@/components/ui/Banner';
import { Group } from '@/components/ui/Group';
import { Money } from '@/components/ui/Money';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useOncePerTap } from '@/hooks/useOncePerTap';
import { dateLabel } from '@/lib/locale/dates';
import { SPACE, WRAPPING_ROW } from '@/lib/theme/tokens';
import { RateQuestion } from './RateQuestion';

interface Props {
  questions: readonly StatementQuestion[];
  currency: string;
  onAnswer: (answer: StatementChoices) => void;
}

/** Asks one at a time, since an answer can settle the next. Each answer shows the rows that it leads to. */
export function Questions({ questions: [question], currency, onAnswer }: Props): ReactNode {
  const once = useOncePerTap();
  if (!question) return null;
  const { choice, message, options, rate } = question;
  const answer = ({ value, label }: (typeof options)[number]): ReactNode => (
    <Row key={value} title={label} onPress={() => once(() => onAnswer({ [choice]: value }))} />
  );
  return (
    <>
      <Banner
        tone="warning"
        icon="help-circle-outline"
        title="A question about this file"
        message={message}
      />
      {rate && (
        <RateQuestion
          key={rate.currency}
          from={rate.currency}
          to={currency}
          onAnswer={(typed) => onAnswer({ rates: withRate(rate.earlier, rate.currency, typed) })}
        />
      )}
      {options.some(({ rows }) => rows?.length) ? (
        options.map((option) => (
          <Group key={option.value}>
            {answer(option)}
            <SampleRows rows={option.rows ?? []} currency={currency} />
          </Group>
        ))
      ) : (
        <Group>{options.map(answer)}</Group>
      )}
    </>
  );
}

function SampleRows({ rows, currency }: { rows: SampleRow[]; currency: string }): ReactNode {
  return (
    <View style={styles.rows}>
      {rows.length === 0 && (
        <Text variant="caption" tone="muted">
          These rows could not be read that way.
        </Text>
      )}
      {rows.map(({ row, date, text, amountMinor }) => (
        <View key={row} style={styles.row}>
          <Text variant="caption" tone="muted" style={styles.words}>
            {[dateLabel(date), text].filter(Boolean).join(' · ')}
          </Text>
          <Money signed tone="sign" variant="caption" currency={currency} amountMinor={amountMinor} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  rows: { gap: 6, paddingHorizontal: SPACE.screen, paddingVertical: 12 },
  row: { ...WRAPPING_ROW, columnGap: 8 },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 140 },
});
