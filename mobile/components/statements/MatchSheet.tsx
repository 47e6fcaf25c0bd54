import type { PreviewMatch } from '@cashflow/core/statements/replies';
import type { ReactNode } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { Button } from '@/components/ui/Button';
import { GroupSlice } from '@/components/ui/Group';
import { Money } from '@/components/ui/Money';
import { Row } from '@/components/ui/Row';
import { Sheet } from '@/components/ui/Sheet';
import { dateLabel } from '@/lib/locale/dates';
import { SPACE } from '@/lib/theme/tokens';

interface Props<Match> {
  title: string;
  open: boolean;
  onClose: () => void;
  currency: string;
  matches: readonly Match[];
  /** What goes under a row. */
  renderAnswer: (match: Match) => ReactNode;
}

/** Rows of a file that seem to be in the ledger, for the user to confirm or overrule. */
export function MatchSheet<Match extends PreviewMatch>({
  currency,
  matches,
  renderAnswer,
  ...sheet
}: Props<Match>): ReactNode {
  return (
    <Sheet tall {...sheet} footer={<Button label="Done" onPress={sheet.onClose} />}>
      <FlatList
        data={matches}
        extraData={renderAnswer}
        keyExtractor={({ row }) => String(row)}
        contentContainerStyle={styles.list}
        renderItem={({ item, index }) => (
          <GroupSlice first={index === 0} last={index === matches.length - 1}>
            <Row
              title={item.text || 'No description'}
              subtitle={dateLabel(item.date)}
              value={<Money signed tone="sign" currency={currency} amountMinor={item.amountMinor} />}
            />
            {renderAnswer(item)}
          </GroupSlice>
        )}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({ list: { padding: SPACE.screen, paddingTop: 4 } });
